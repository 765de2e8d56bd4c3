import AsyncStorage from '@react-native-async-storage/async-storage';

const STORAGE_KEY = 'offPeakChoices';

/** Returns the last Peak (false) or Off-peak (true) choice on this device, by saved location id. */
export async function getOffPeakChoices() {
  return JSON.parse(await AsyncStorage.getItem(STORAGE_KEY)) ?? {};
}

export async function setOffPeakChoice({ savedLocationId, isOffPeak }) {
  const choices = { ...(await getOffPeakChoices()), [savedLocationId]: isOffPeak };
  await AsyncStorage.setItem(STORAGE_KEY, JSON.stringify(choices));
}
