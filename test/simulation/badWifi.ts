import { setTimeout as pause } from 'node:timers/promises';
import WebSocket from 'ws';
import { createHttp } from '~/services/http';

const CHANCE_OF_EACH_FAULT = 0.03;
const REQUEST_FAULTS = ['requestDropped', 'replyDropped', 'requestRepeated', 'requestLate', 'replyLate'];
const FRAME_FAULTS = ['frameDropped', 'frameRepeated'];

/** The app's real HTTP client and a real socket, on a network that drops, repeats and delays what they send. */
export function badWifi(world) {
  const { dice, tally } = world;
  const roll = (faults) => {
    const fault = world.isStormy && faults[Math.floor(dice.number.float() / CHANCE_OF_EACH_FAULT)];
    if (fault) tally(fault);
    return fault;
  };
  // There is no sticky routing: each request may reach any process.
  const anyServer = () => dice.helpers.arrayElement(world.serverUrls);
  const deliver = (request) => createHttp(anyServer())(request);
  const unanswered = (delivery) => {
    world.strays.push(delivery.catch(() => {}));
    return Promise.reject(new Error('No answer'));
  };

  async function http(request) {
    switch (roll(REQUEST_FAULTS)) {
      case 'requestDropped':
        return unanswered(Promise.resolve());
      case 'replyDropped':
        return unanswered(deliver(request));
      case 'requestLate':
        // Late enough to arrive after its own retry, and after the writes that follow it.
        return unanswered(pause(dice.number.int({ min: 500, max: 4000 })).then(() => deliver(request)));
      case 'requestRepeated':
        return (await Promise.all([deliver(request), deliver(request)]))[1];
      case 'replyLate':
        return pause(dice.number.int(2000), await deliver(request));
      default:
        return deliver(request);
    }
  }

  function openSocket({ onOpen, onMessage, onClose }) {
    const socket = new WebSocket(`${anyServer().replace('http', 'ws')}/chat`);
    // A frame is only ever lost along with its connection.
    function carry(pass) {
      const fault = roll(FRAME_FAULTS);
      if (fault === 'frameDropped') socket.terminate();
      if (socket.readyState !== socket.OPEN) return;
      pass();
      if (fault === 'frameRepeated') pass();
    }
    socket
      .on('open', onOpen)
      .on('close', onClose)
      .on('error', () => {});
    socket.on('message', (data) => carry(() => onMessage(data.toString())));
    return { send: (text) => carry(() => socket.send(text)), close: () => socket.terminate() };
  }

  return { http, openSocket };
}
