import { create } from 'zustand';

export const useConnection = create(() => ({ isOffline: false }));
