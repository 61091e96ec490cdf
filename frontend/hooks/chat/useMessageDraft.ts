import {
  chatRequests,
  MAX_MESSAGE_LENGTH,
  normalizeMessageText,
} from '@kushalam/domain/contract/chat';
import type {StoredFile} from '@kushalam/domain/contract/files';
import {hashKey, useMutation} from '@tanstack/react-query';
import {useRef, useState} from 'react';
import {useDevice} from '../../device/DeviceContext';
import {useIsSocketConnected} from '../useIsSocketConnected';
import {useServices} from '../useServices';

interface DraftContent {
  text: string;
  attachmentUrl?: string;
}

export interface MessageDraft {
  text: string;
  setText: (text: string) => void;
  attachment: StoredFile | undefined;
  setAttachment: (file: StoredFile | undefined) => void;
  lastSentText: string;
  hasContent: boolean;
  isTooLong: boolean;
  isConnected: boolean;
  canSend: boolean;
  error: unknown;
  sendDraft: () => void;
}

/** The message being written. It is kept until the server has acknowledged it. */
export function useMessageDraft(threadId: string): MessageDraft {
  const {sendSocketRequest} = useServices();
  const {createUuid} = useDevice();
  const isConnected = useIsSocketConnected();
  const [text, setText] = useState('');
  const [attachment, setAttachment] = useState<StoredFile>();
  const [lastSentText, setLastSentText] = useState('');
  // By content hash. An id is kept until it is acknowledged, so a retry cannot send a message twice.
  const messageIds = useRef(new Map<string, string>());

  const mutation = useMutation({
    mutationFn(content: DraftContent) {
      const contentHash = hashKey([content]);
      const id = messageIds.current.get(contentHash) ?? createUuid();
      messageIds.current.set(contentHash, id);
      return sendSocketRequest(chatRequests.sendMessage, {
        ...content,
        id,
        threadId,
      });
    },
    onSuccess(_message, sent) {
      messageIds.current.clear();
      setLastSentText(sent.text);
      // The user may have gone on writing while the message was in flight.
      setText(current =>
        current.startsWith(sent.text)
          ? current.slice(sent.text.length)
          : current,
      );
      setAttachment(current =>
        current?.fileUrl === sent.attachmentUrl ? undefined : current,
      );
    },
  });

  const textLength = normalizeMessageText(text).length;
  const hasContent = textLength > 0 || attachment !== undefined;
  const isTooLong = textLength > MAX_MESSAGE_LENGTH;
  return {
    text,
    setText,
    attachment,
    setAttachment,
    lastSentText,
    hasContent,
    isTooLong,
    isConnected,
    canSend: hasContent && !isTooLong && isConnected && !mutation.isPending,
    error: mutation.error,
    sendDraft: () =>
      mutation.mutate({text, attachmentUrl: attachment?.fileUrl}),
  };
}
