import type {packages as english} from '../en/packages';

export const packages: typeof english = {
  title: 'पैकेज',
  subtitle: 'पूरे परिवार के लिए',
  balance: 'आपके पैकेज',
  onSale: 'पैकेज खरीदें',
  finished: 'पुराने पैकेज',
  none: 'अभी कोई पैकेज उपलब्ध नहीं है',
  credits: '{{credits}} × {{name}}',
  consultCredits: '{{credits}} × {{name}} से परामर्श',
  validity_one: '{{count}} दिन तक मान्य',
  validity_other: '{{count}} दिन तक मान्य',
  saving: '{{amount}} की बचत',
  singlePrice: 'पैकेज के बिना {{total}}, हर बार {{price}}',
  lowestFee: 'पैकेज के बिना {{total}}, आज की सबसे कम फ़ीस {{price}} के हिसाब से',
  buy: 'खरीदें',
  terms:
    'एक क्रेडिट से एक बुकिंग होती है, आपकी या परिवार के किसी भी ऐसे सदस्य की जिसकी देखभाल आप सँभालते हैं। पैकेज का रिफ़ंड नहीं मिलता, और समय पर इस्तेमाल न हुए क्रेडिट खत्म हो जाते हैं।',
  paid: '{{amount}} का भुगतान हुआ। आपके क्रेडिट तैयार हैं।',
  howToUse: 'जहाँ क्रेडिट चल सकता है, वहाँ भुगतान के समय दिखेगा।',
  remaining: '{{credits}} में से {{remaining}} बाकी',
  useBy: '{{date}} तक इस्तेमाल करें',
  book: 'अभी बुक करें',
  spent: 'सारे क्रेडिट इस्तेमाल हुए',
  expired: '{{date}} को खत्म हुआ, {{remaining}} इस्तेमाल नहीं हुए',
};
