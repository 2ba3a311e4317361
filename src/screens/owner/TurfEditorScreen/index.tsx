import {Screen} from '../../../components/Screen/Screen';
export const TurfEditorScreen = (): React.ReactElement => <Screen title="TurfEditor">{null}</Screen>;
