export type MoreParams = {
  More: undefined;
  MyProfile: undefined;
  EditProfile: undefined;
  Settings: undefined;
  SavedData: undefined;
  Help: undefined;
  PrivacyNotice: undefined;
  Terms: undefined;
};
