import {useServices} from '../useServices';

export function usePickedImageUri(fileName: string | undefined): string | undefined {
  const {imagePicker} = useServices();
  return fileName && imagePicker.getImageUri(fileName);
}
