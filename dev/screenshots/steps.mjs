// Each function returns a step of a catalogue entry: a function that takes an `AppPage`.
import { abortRequest, interceptApiRequests, stallRequest } from './requestHandlers.mjs';

export const tapButton = name => app => app.getButton(name).first().tap();
export const tapDialogButton = name => app => app.tapDialogButton(name);
export const selectTab = name => app => app.selectTab(name);
export const selectRadio = name => app => app.selectRadio(name);
export const fillField = (label, text) => app => app.fillField(label, text);
export const fillSearch = text => app => app.getByRole('searchbox').fill(text);
export const tapMap = () => app => app.page.getByTestId('map').last().tap();

export const disconnectNetwork = () => app => app.disconnectNetwork();
export const abortRequests = () => app => interceptApiRequests(app.page, abortRequest);
export const stallRequests = () => app => interceptApiRequests(app.page, stallRequest);
