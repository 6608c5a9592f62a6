import type { Area } from '../../account';
import { deleteMessage, markRead, sendMessage } from './chatWrites';
import { answerConnection, requestConnection } from './connections';
import {
  avoidedDocument,
  chatsDocument,
  connectionsDocument,
  matchesDocument,
  meetingsDocument,
} from './documents';
import { followChats } from './followChats';
import { answerMeeting, deleteMeeting, requestMeeting } from './meetings';
import { setAvoided } from './people';
import { fileReport } from './reports';

export const networkArea: Area = {
  documents: [matchesDocument, avoidedDocument, connectionsDocument, chatsDocument, meetingsDocument],
  writes: [
    setAvoided,
    requestConnection,
    answerConnection,
    sendMessage,
    deleteMessage,
    markRead,
    requestMeeting,
    answerMeeting,
    deleteMeeting,
    fileReport,
  ],
  run: followChats,
};
