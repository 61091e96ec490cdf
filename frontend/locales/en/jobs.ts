export const jobs = {
  search: 'Name or sample number',
  sections: {
    offers: 'New offers',
    visitsToday: 'Visits today',
    reportsDue: 'Reports due',
    later: 'Later',
    finished: 'Finished',
  },
  overdueCount: '{{overdueCount}} overdue',
  emptyTitle: 'Nothing is waiting',
  emptyMessage: 'New jobs in your area appear here as soon as they are booked.',
  noMatchTitle: 'No job matches',
  noMatchMessage:
    'Try part of the patient’s name, the sample number or the booking number.',
  actionFailed: 'That did not go through',
  offer: {
    accept: 'Accept',
    decline: 'Decline',
    declineTitle: 'Decline this job?',
    acceptBy: 'Answer {{time}}',
    fasting: 'Fasting',
    accepted: 'Accepted: {{name}}',
  },
  actions: {
    start_trip: 'Start trip',
    collect_sample: 'Collect sample',
    receive_sample: 'Reached lab',
    publish_report: 'Upload report',
    delay: 'Give a new time',
    nobody_home: 'Nobody is home',
    not_fasting: 'Patient has not fasted',
    reject_sample: 'Reject sample',
    drop: 'Give up this job',
    raise_critical: 'Report a critical result',
    correct_report: 'Correct report',
    withdraw_report: 'Withdraw report',
  },
  detail: {
    born: 'born {{date}}',
    family: 'Family contact',
    otherActions: 'Other actions',
  },
  reason: 'Reason',
  tellFamily: 'Tell the family',
  familyTold: 'The family has been told',
  trip: {
    visitorName: 'Who is going?',
    hint: 'The family sees this name, so they know whom to expect.',
  },
  delay: {
    time: 'New time',
    hint: 'The family sees the reason, and can take a refund once your first promise has passed.',
  },
  drop: {
    message:
      'The job goes to others, or the family gets its money back. You cannot undo this.',
  },
  missedVisit:
    'Please call before you leave. A family gets one free new visit; a second missed visit ends the booking.',
};
