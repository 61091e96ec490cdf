import type {home as english} from '../en/home';

export const home: typeof english = {
  switchTo: '{{name}}ని ఎంచుకోండి',
  switchProfile: 'ప్రొఫైల్ మార్చండి',
  emptyFamily: {
    title: 'మీరు ఎవరిని చూసుకుంటారు?',
    message: 'తల్లిదండ్రులను, పిల్లలను చేర్చి వారి పరీక్షలు బుక్ చేయండి, రిపోర్టులు ఇక్కడే దాచుకోండి.',
  },
  services: {
    homeCare: 'హోమ్ కేర్',
    medicines: 'ఫార్మసీ',
    packages: 'ప్యాకేజీలు',
    packagesHint: 'తరచూ కావాల్సిన సేవలపై ఆదా',
  },
  bloodPressure: 'బీపీ',
  easy: {
    name: 'సులభ హోమ్',
    description: 'పెద్ద అక్షరాల్లో మీ తర్వాతి డోసు, విజిట్, రిపోర్ట్ మాత్రమే.',
    offer: 'సులభమైన హోమ్ కావాలా?',
    offerNote: 'దీన్ని సెట్టింగ్స్‌లో మార్చుకోవచ్చు.',
    accept: 'అవును, కావాలి',
    decline: 'అవసరం లేదు',
    nextDose: 'తర్వాతి డోసు',
    noDose: 'ఏమీ లేదు. మందు చేర్చడానికి నొక్కండి.',
    nextVisit: 'తర్వాతి విజిట్',
    noVisit: 'ఏదీ బుక్ కాలేదు',
    everythingElse: 'మిగతావన్నీ',
  },
  reviewRequest: 'అభ్యర్థన చూడండి',
  provider: {
    roles: {
      doctor: 'డాక్టర్',
      nutritionist: 'పోషకాహార నిపుణులు',
      lab: 'ల్యాబ్ భాగస్వామి',
      care_assistant: 'సంరక్షణ సహాయకులు',
      pharmacy: 'ఫార్మసీ భాగస్వామి',
    },
    pending: {
      title: 'మీ రిజిస్ట్రేషన్‌ను పరిశీలిస్తున్నాం',
      message: 'కుశలం బృందం ధృవీకరించగానే మీ పనులు ఇక్కడ కనిపిస్తాయి.',
    },
    rejected: {
      title: 'ఈ ఖాతా ధృవీకరణ పొందలేదు',
      message:
        'మీరు పనులు తీసుకోలేరు, రోగుల వివరాలు చూడలేరు. మళ్లీ పరిశీలన కోసం కుశలం ప్రతినిధితో మాట్లాడండి.',
    },
  },
};
