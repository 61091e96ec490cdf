import type {home as english} from '../en/home';

export const home: typeof english = {
  switchTo: '{{name}}‌ని ఎంచుకోండి',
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
  reviewRequest: 'రిక్వెస్ట్ చూడండి',
  provider: {
    roles: {
      doctor: 'డాక్టర్',
      nutritionist: 'డైటీషియన్',
      lab: 'ల్యాబ్ పార్ట్‌నర్',
      care_assistant: 'హోమ్ కేర్ సహాయకులు',
      pharmacy: 'ఫార్మసీ పార్ట్‌నర్',
    },
    pending: {
      title: 'మీ రిజిస్ట్రేషన్‌ను పరిశీలిస్తున్నాం',
      message: 'కుశలం బృందం వెరిఫై చేయగానే మీ పనులు ఇక్కడ కనిపిస్తాయి.',
    },
    rejected: {
      title: 'ఈ ఖాతా వెరిఫై కాలేదు',
      message:
        'మీరు పనులు తీసుకోలేరు, పేషెంట్ల వివరాలు చూడలేరు. మళ్లీ పరిశీలన కోసం కుశలం ప్రతినిధితో మాట్లాడండి.',
    },
  },
};
