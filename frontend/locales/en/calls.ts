export const calls = {
  title: 'Call',
  mute: 'Mute',
  unmute: 'Unmute',
  turnCameraOff: 'Turn camera off',
  turnCameraOn: 'Turn camera on',
  flipCamera: 'Flip camera',
  end: 'End call',
  closeChat: 'Close chat',
  ownVideo: 'Your video',
  muted: 'Muted',
  audioOnly: 'Audio only',
  status: {
    connecting: 'Connecting…',
    connected: 'Connected',
    reconnecting: 'Reconnecting…',
  },
  waitingTitle: 'Waiting for {{name}}',
  waitingMessage: 'Stay on this screen. The call starts as soon as they join.',
  leftTitle: '{{name}} has left the call',
  leftMessage: 'If the consult is over, end the call. If not, wait here.',
  poorNetwork: 'The connection is weak, so the call is now audio only.',
  peerPoorNetwork: '{{name}} has a weak connection and is on audio only.',
  retryVideo: 'Try video',
  camera: {
    denied: {
      title: 'The camera is not allowed',
      message:
        "Nobody in the call can see you. To be seen, allow the camera for Kushalam in your phone's settings.",
    },
    unavailable: {
      title: 'The camera did not start',
      message: 'Close any other app that uses the camera, then try again.',
    },
    alternative: 'You can still have this consult by voice or by chat.',
  },
  microphone: {
    denied: {
      title: 'The microphone is not allowed',
      message:
        "Nobody in the call can hear you. To be heard, allow the microphone for Kushalam in your phone's settings.",
    },
    unavailable: {
      title: 'The microphone did not start',
      message: 'End any other call or recording, then try again.',
    },
    alternative: 'You can still see and hear the call, and answer by chat.',
  },
  openSettings: 'Open settings',
  continueWithAudio: 'Continue with audio only',
  continueWithChat: 'Continue by chat',
  notInCall: 'You are not in the call',
  rejoin: 'Join again',
  backToBooking: 'Back to the booking',
  leave: {
    title: 'Leave the call?',
    message: 'You can join again from the booking until the consult is over.',
    beforeJoining: 'Leave this call before you join another.',
    unsentMessage: 'The message that you have not sent will be lost.',
    confirm: 'Leave',
    cancel: 'Stay',
  },
};
