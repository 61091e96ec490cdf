import {noticeRoutes} from '@kushalam/domain/contract/notices';
import {createLocalizedText} from '@kushalam/domain/language';
import {act, screen} from '@testing-library/react-native';
import {flushUpdates, pressControl, renderApp} from '../support/renderApp';
import {createTestPhone} from '../support/testPhone';

const CRITICAL_NOTICE = {
  id: 'notice',
  title: createLocalizedText(() => 'A critical result'),
  body: createLocalizedText(() => 'Call the lab'),
  target: {type: 'critical_result', id: 'result'},
  readAt: null,
};

test.each([
  ['Home', 0],
  ['Family', 1],
])(
  'on the %s tab, a critical result raises %i toasts',
  async (tab, toastCount) => {
    const {device, api} = await createTestPhone();
    await renderApp(device);
    await pressControl('tab', tab);
    api.handleRoute(noticeRoutes.listNotices, () => ({
      items: [CRITICAL_NOTICE],
      nextCursor: null,
      unreadCount: 1,
    }));

    act(() =>
      api.socket.sendEvent('notice.new', {noticeId: CRITICAL_NOTICE.id}),
    );
    await flushUpdates();

    expect(screen.queryAllByText('A critical result')).toHaveLength(toastCount);
  },
);
