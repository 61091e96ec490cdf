import type {calls as english} from '../en/calls';

export const calls: typeof english = {
  title: 'कॉल',
  mute: 'माइक बंद करें',
  unmute: 'माइक चालू करें',
  turnCameraOff: 'कैमरा बंद करें',
  turnCameraOn: 'कैमरा चालू करें',
  flipCamera: 'कैमरा पलटें',
  end: 'कॉल काटें',
  closeChat: 'चैट बंद करें',
  ownVideo: 'आपका वीडियो',
  muted: 'माइक बंद',
  audioOnly: 'सिर्फ़ आवाज़',
  status: {
    connecting: 'जुड़ रहे हैं…',
    connected: 'जुड़ गए',
    reconnecting: 'फिर से जुड़ रहे हैं…',
  },
  waitingTitle: '{{name}} का इंतज़ार है',
  waitingMessage: 'इसी स्क्रीन पर रहें। उनके जुड़ते ही कॉल शुरू हो जाएगी।',
  leftTitle: '{{name}} अब कॉल में नहीं हैं',
  leftMessage: 'बात पूरी हो गई हो तो कॉल खत्म करें। नहीं तो यहीं इंतज़ार करें।',
  poorNetwork: 'नेटवर्क कमज़ोर है, इसलिए कॉल अब सिर्फ़ आवाज़ से चलेगी।',
  peerPoorNetwork: '{{name}} का नेटवर्क कमज़ोर है, इसलिए वे सिर्फ़ आवाज़ से जुड़े हैं।',
  retryVideo: 'वीडियो आज़माएँ',
  camera: {
    denied: {
      title: 'कैमरे की अनुमति नहीं है',
      message:
        'कॉल में कोई आपको देख नहीं पाएगा। दिखने के लिए फ़ोन की सेटिंग में कुशलम को कैमरे की अनुमति दें।',
    },
    unavailable: {
      title: 'कैमरा चालू नहीं हुआ',
      message: 'कैमरा इस्तेमाल कर रहे दूसरे ऐप बंद करें, फिर दोबारा कोशिश करें।',
    },
    alternative: 'यह परामर्श आप आवाज़ या चैट से भी कर सकते हैं।',
  },
  microphone: {
    denied: {
      title: 'माइक की अनुमति नहीं है',
      message:
        'कॉल में कोई आपको सुन नहीं पाएगा। बात करने के लिए फ़ोन की सेटिंग में कुशलम को माइक की अनुमति दें।',
    },
    unavailable: {
      title: 'माइक चालू नहीं हुआ',
      message:
        'कोई और कॉल या रिकॉर्डिंग चल रही हो तो बंद करें, फिर दोबारा कोशिश करें।',
    },
    alternative: 'आप फिर भी कॉल देख और सुन सकते हैं, और चैट में जवाब दे सकते हैं।',
  },
  openSettings: 'सेटिंग खोलें',
  continueWithAudio: 'सिर्फ़ आवाज़ से जारी रखें',
  continueWithChat: 'चैट से जारी रखें',
  notInCall: 'आप कॉल में नहीं हैं',
  rejoin: 'फिर से जुड़ें',
  backToBooking: 'बुकिंग पर लौटें',
  leave: {
    title: 'कॉल छोड़ें?',
    message: 'परामर्श पूरा होने तक आप बुकिंग से फिर जुड़ सकते हैं।',
    beforeJoining: 'दूसरी कॉल से जुड़ने से पहले यह कॉल छोड़ें।',
    unsentMessage: 'जो मैसेज आपने नहीं भेजा है, वह मिट जाएगा।',
    confirm: 'छोड़ें',
    cancel: 'कॉल में रहें',
  },
};
