export const jobs = {
  byType: {
    consult: {
      search: 'Name or booking number',
      visitsToday: 'Consults today',
      reportsDue: 'Notes due',
      emptyMessage:
        'Consults appear here as soon as a family books one of your slots.',
    },
    lab: {
      search: 'Name or sample number',
      visitsToday: 'Visits today',
      reportsDue: 'Reports due',
      emptyMessage:
        'New jobs in your area appear here as soon as they are booked.',
    },
    home_care: {
      search: 'Name or booking number',
      visitsToday: 'Visits today',
      reportsDue: 'In progress',
      emptyMessage:
        'New jobs in your area appear here as soon as they are booked.',
    },
    medicine: {
      search: 'Name or booking number',
      visitsToday: 'To deliver',
      reportsDue: 'On the way',
      emptyMessage: 'An order appears here when a family pays for your quote.',
    },
  },
  sections: {
    offers: 'New offers',
    later: 'Later',
    finished: 'Finished',
  },
  overdueCount: '{{overdueCount}} overdue',
  emptyTitle: 'No jobs right now',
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
    join_call: 'Join call',
    write_note: 'Write prescription',
    check_in: 'Check in',
    record_vitals: 'Record vitals',
    check_out: 'Check out',
    pack_order: 'Mark packed',
    dispatch_order: 'Mark dispatched',
    deliver_order: 'Mark delivered',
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
  writeDietPlan: 'Write diet plan',
  detail: {
    born: 'born {{date}}',
    family: 'Family contact',
    goneTitle: 'This job is no longer yours',
    goneMessage: 'If the family chose a new time, it is under New offers.',
    openWorklist: 'See your jobs',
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
