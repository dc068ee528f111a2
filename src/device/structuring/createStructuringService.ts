import { fetch } from 'expo/fetch';
import type { StructuringServiceFactory } from '../../services/StructuringService';
import { createHttpStructuringService } from './createHttpStructuringService';

// React Native's own fetch cannot refuse a redirect.
export const createStructuringService: StructuringServiceFactory = (connection) =>
  createHttpStructuringService(connection, { fetch });
