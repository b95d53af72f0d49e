import { launch, see, tap } from '@testing/phone';
import { addLabour, addMaterial } from '@testing/costing';
import { addInvoice } from '@testing/documents';
import { addReceipt } from '@testing/receipts';
import { addTrip } from '@testing/trips';
import { addJob, servicesFor } from '@testing/services';

it('opens a job with something in every section', async () => {
  const services = await servicesFor();
  const jobId = await addJob(services);
  await addLabour(services, jobId);
  await addMaterial(services, jobId, { receiptId: await addReceipt(services, { jobId }) });
  await addTrip(services, { jobId });
  await addInvoice(services, { jobId });
  await launch(services);
  await tap('Jobs');
  await tap(/^Kitchen extension/);
  await see('Costs: £248.00');
  await see('Margin: £252.00');
});
