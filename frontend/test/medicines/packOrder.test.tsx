import {jobRoutes} from '@kushalam/domain/contract/jobs';
import {QueryClient, QueryClientProvider} from '@tanstack/react-query';
import {act, renderHook} from '@testing-library/react-native';
import {MEDICINE_PARTS} from '../../components/medicines/medicineParts';
import {useJobActions} from '../../hooks/jobs/useJobActions';

const BOOKING_ID = '00000000-0000-4000-8000-000000000031';
const PACK_REQUEST = [jobRoutes.packOrder, {params: {id: BOOKING_ID}}];
const mockNavigate = jest.fn();
const mockRequest = jest.fn();

jest.mock('@react-navigation/native', () => ({
  ...jest.requireActual('@react-navigation/native'),
  useNavigation: () => ({navigate: mockNavigate, isFocused: () => true}),
}));
jest.mock('../../hooks/useServices', () => ({
  useServices: () => ({client: {request: mockRequest}}),
}));
jest.mock('../../hooks/useRefreshAll', () => ({
  useRefreshAll: () => jest.fn(),
}));
jest.mock('../../hooks/jobs/useFailureToast');

beforeEach(() => {
  jest.useFakeTimers();
  jest.clearAllMocks();
});

async function markPacked({
  needsPrescription,
  isJobOpen,
}: {
  needsPrescription: boolean;
  isJobOpen: boolean;
}) {
  const items = [{needsPrescription, pricePaise: 12000}];
  mockRequest.mockResolvedValue({
    order: {quotes: [{state: 'accepted', items}]},
  });
  const queryClient = new QueryClient();
  const {result} = renderHook(() => useJobActions({isJobOpen}), {
    wrapper: ({children}) => (
      <QueryClientProvider client={queryClient}>{children}</QueryClientProvider>
    ),
  });
  await act(async () => {
    result.current.startStep({
      ...MEDICINE_PARTS.jobActions.pack_order!,
      action: 'pack_order',
      bookingId: BOOKING_ID,
    });
    await jest.advanceTimersByTimeAsync(100);
  });
}

test('Mark packed on Home opens an order with a prescription-only item instead', async () => {
  await markPacked({needsPrescription: true, isJobOpen: false});
  expect(mockNavigate).toHaveBeenCalledWith('JobDetail', {
    bookingId: BOOKING_ID,
  });
  expect(mockRequest).not.toHaveBeenCalledWith(...PACK_REQUEST);
});

test('Mark packed on Home packs any other order at once', async () => {
  await markPacked({needsPrescription: false, isJobOpen: false});
  expect(mockRequest).toHaveBeenCalledWith(...PACK_REQUEST);
  expect(mockNavigate).not.toHaveBeenCalled();
});

test('Mark packed in the job packs an order with a prescription-only item', async () => {
  await markPacked({needsPrescription: true, isJobOpen: true});
  expect(mockRequest).toHaveBeenCalledWith(...PACK_REQUEST);
});
