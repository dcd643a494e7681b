// The iPhone's AlertScheduler. docs/ios.md explains how it delivers.
import * as notifications from 'expo-notifications';
import { Storage } from 'expo-sqlite/kv-store';
import engine from '../../modules/alert-engine';
import { clock } from './clock';
import { createIosScheduler } from './ios/scheduler';
import { lifecycle } from './lifecycle';

function startTimer(callback, delay) {
  const timer = setTimeout(callback, delay);
  return () => clearTimeout(timer);
}

export const alertScheduler = createIosScheduler({
  notifications,
  engine,
  storage: Storage,
  clock,
  lifecycle,
  startTimer,
  reloadApp: clock.adoptZone,
});
