import {once} from 'node:events';
import {emitKeypressEvents, type Key} from 'node:readline';
import {createInterface} from 'node:readline/promises';
import open from 'open';
import type {Terminal} from './commandContext';

const INTERRUPT_EXIT_CODE = 130;

function exitOnInterrupt(_text: string, {ctrl, name}: Key): void {
  if (ctrl && name === 'c') {
    process.exit(INTERRUPT_EXIT_CODE);
  }
}

export const terminal: Terminal = {
  printLine: console.log,

  /** Leaves stdin raw and flowing, so that a key pressed between two prompts is discarded. */
  async readKey() {
    const {stdin} = process;
    if (!stdin.isTTY) {
      throw new Error('This command requires an interactive terminal on stdin');
    }
    emitKeypressEvents(stdin);
    stdin.off('keypress', exitOnInterrupt).on('keypress', exitOnInterrupt);
    stdin.setRawMode(true).resume().ref();
    const [text = ''] = await once(stdin, 'keypress');
    stdin.unref();
    return text;
  },

  async readLine(prompt) {
    const reader = createInterface({input: process.stdin.ref(), output: process.stdout});
    const line = await reader.question(prompt);
    reader.close();
    return line;
  },

  async openUrl(url) {
    await open(url);
  },
};
