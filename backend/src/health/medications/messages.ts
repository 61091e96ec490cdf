import type {NoticeTemplate} from '../../people/notices/templates';

export const duplicateMedicationNotice: NoticeTemplate<'patientName'> = {
  name: 'duplicate_medication',
  en: ({patientName}) => ({
    title: `Check ${patientName}'s medications`,
    body: 'Two lists were joined, and a medicine now appears twice. Stop the entry that is out of date.',
  }),
  hi: ({patientName}) => ({
    title: `${patientName} की दवाओं की सूची देख लें`,
    body: 'दो सूचियाँ जुड़ने से एक दवा दो बार दिख रही है। जो पुरानी हो, उसे बंद करें।',
  }),
  te: ({patientName}) => ({
    title: `${patientName} మందుల జాబితా సరిచూడండి`,
    body: 'రెండు జాబితాలు కలవడంతో ఒక మందు రెండుసార్లు కనిపిస్తోంది. పాతదాన్ని ఆపండి.',
  }),
};
