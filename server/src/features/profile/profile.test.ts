import sharp from 'sharp';
import { describe, expect, it } from 'vitest';
import { newAddress, publishedAt } from '../../testing/bookings';
import { at, lastLinkTo } from '../../testing/client';
import { startServer } from '../../testing/server';

const server = await startServer({ phoneApps: { IOS_APP_ID: 'ABCDE12345.app.classbook' } });
const { visitor, mailTo, url } = server;

describe('the public profile', () => {
  it('holds no rate, client, note or address, in any public reply', async () => {
    const ann = await publishedAt(url, {
      bankDetails: 'SECRET',
      businessDetails: 'SECRET',
      defaultRate: '71.13',
    });
    const studio = await ann.addStudio({
      defaultRate: '71.13',
      billingName: 'SECRET',
      billingEmail: 'secret@example.test',
    });
    const shown = { studioId: studio.id, isPublic: true, notes: 'SECRET', discipline: 'Yoga' };
    await ann.addClass('2027-01-08 09:00', { ...shown, type: 'cover', coveredFor: 'SECRET' });
    const hidden = { ...shown, title: 'SECRET' };
    await ann.addClass('2027-01-08 11:00', { ...hidden, isPublic: false });
    await ann.addClass('2027-01-08 13:00', { ...hidden, type: 'private', clientName: 'SECRET' });
    await ann.addClass('2027-01-08 15:00', { ...hidden, status: 'cancelled' });
    await ann.addClass('2027-01-05 15:00', hidden);
    await ann.addEvent({ title: 'SECRET', published: false });
    const event = await ann.addEvent();
    const other = { clientName: 'SECRET', clientEmail: 'secret@example.test' };
    await ann.buy(event, other);
    await ann.buy('2027-01-07 09:00', other);
    await visitor.post(`/public/${ann.handle}/follow`, { email: other.clientEmail });

    const own = await ann.hold(event, { clientEmail: 'me@client.test' });
    const profile = await ann.profile();
    const replies = [
      profile,
      (await visitor.get(`/@${ann.handle}`)).toString(),
      { ...own, secret: undefined },
      (await ann.pay(own)).body,
      await ann.read(own),
      (await ann.ask(event)).body,
      (await ann.ask('2027-01-07 09:00')).body,
      await visitor.post(`/public/${ann.handle}/follow`, { email: other.clientEmail }),
    ];
    expect(JSON.stringify(replies)).not.toMatch(/secret|71\.13|@example\.test/i);
    expect(profile.classes).toEqual([
      {
        title: 'Flow',
        discipline: 'Yoga',
        studioName: 'Studio A',
        start: at('2027-01-08 09:00'),
        end: at('2027-01-08 10:00'),
      },
    ]);
  });

  it('offers only slots that nothing in her calendar touches', async () => {
    const ann = await publishedAt(url, { sessionPrice: '60' });
    await ann.addClass('2027-01-07 09:30', { rate: '0' });
    await ann.addClass('2027-01-07 11:00', { rate: '0', status: 'cancelled' });
    await ann.addEvent({ when: '2027-01-14 10:00', published: false });
    await ann.hold('2027-01-21 10:00');
    const away = { id: ann.id, from: '2027-01-28', to: '2027-01-28', studioIds: null };
    await ann.post('/edits', { timeOff: [{ op: 'add', record: away }] });
    expect((await ann.profile()).slots.map(({ start }) => start.slice(8, 13))).toEqual([
      '07T11',
      '14T09',
      '21T09',
      '21T11',
    ]);
  });

  it('is not there until published, though she can preview it', async () => {
    const ann = await publishedAt(url, { published: false });
    for (const path of [
      `/public/${ann.handle}`,
      `/@${ann.handle}`,
      '/public/nobody',
      '/public/%00',
    ]) {
      expect((await visitor.send('GET', path)).status).toBe(404);
    }
    expect((await ann.post('/profile/preview', { bio: 'Soon' })).bio).toBe('Soon');
    expect((await ann.get('/account')).bio).toBe('');
  });

  it('previews its link with her name, in which markup stays text', async () => {
    const ann = await publishedAt(url, { displayName: 'Ann "<b>"', bio: '"><script>x</script>' });
    const page = (await visitor.get(`/@${ann.handle.toUpperCase()}`)).toString();
    expect(page).toContain('<meta property="og:title" content="Ann &#34;&#60;b&#62;&#34;" />');
    expect(page).toContain(`url=/app/@${ann.handle}`);
    expect(page).not.toMatch(/<script|<b>/);
    const { applinks } = await visitor.get('/.well-known/apple-app-site-association');
    expect(applinks.details).toEqual([
      { appIDs: ['ABCDE12345.app.classbook'], components: [{ '/': '/@*' }] },
    ]);
  });
});

describe('the photo', () => {
  const upload = (ann, bytes) =>
    ann.send('POST', '/profile/photo', bytes, { 'content-type': 'image/jpeg' });

  it('is resized and loses its location', async () => {
    const ann = await publishedAt(url);
    const original = await sharp({
      create: { width: 1500, height: 1000, channels: 3, background: 'teal' },
    })
      .withExif({ IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '51/1 30/1 0/1' } })
      .jpeg()
      .toBuffer();
    expect((await sharp(original).metadata()).exif).toBeDefined();
    await upload(ann, original);
    const { photoUrl } = await ann.profile();
    const { width, height, exif } = await sharp(await visitor.get(photoUrl)).metadata();
    expect([width, height, exif]).toEqual([640, 640, undefined]);
    expect((await ann.delete('/profile/photo')).photoUrl).toBeNull();
    expect((await visitor.send('GET', photoUrl)).status).toBe(404);
  });

  it('is refused when it is not a photo, or is over 10 MB', async () => {
    const ann = await publishedAt(url);
    const svg = Buffer.from('<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>');
    for (const bytes of [svg, Buffer.from([0xff, 0xd8, 0xff, 0]), undefined]) {
      expect((await upload(ann, bytes)).body.message).toMatch('not a photo');
    }
    expect((await upload(ann, Buffer.alloc(10 * 2 ** 20 + 1))).body.message).toMatch('10 MB');
  });
});

describe('followers', () => {
  async function followerOf(ann) {
    const email = newAddress();
    await visitor.post(`/public/${ann.handle}/follow`, { email });
    await visitor.post(`/public/${ann.handle}/follow`, { email: ` ${email.toUpperCase()} ` });
    return email;
  }
  const pathFor = async (email) => (await lastLinkTo(url, email)).pathname.replace('/app', '');

  it('get one mail an event, only between confirming and unsubscribing', async () => {
    const ann = await publishedAt(url);
    await ann.confirmAddress();
    const [keen, silent, gone] = [
      await followerOf(ann),
      await followerOf(ann),
      await followerOf(ann),
    ];
    expect(await visitor.get(await pathFor(silent))).toEqual({
      displayName: 'Ann',
      confirmed: false,
    });
    await visitor.post(await pathFor(keen));
    await visitor.post(await pathFor(gone));
    await visitor.delete(await pathFor(gone));

    const event = await ann.addEvent({ published: false });
    for (const published of [true, false, true])
      await ann.patch(`/events/${event.id}`, { published });
    await ann.buy(event);
    const mail = await Promise.all([keen, silent, gone].map(mailTo));
    expect(mail.map(({ length }) => length)).toEqual([2, 1, 1]);
    expect(mail[0][1]).toMatchObject({
      subject: 'New from Ann: Workshop',
      text: expect.stringMatching(/Unsubscribe: http/),
    });
    expect((await ann.get('/followers')).items.map(({ email }) => email).sort()).toEqual(
      [keen, silent].sort(),
    );
  });

  it('hear of an event that was published while the profile was private', async () => {
    const ann = await publishedAt(url);
    await ann.confirmAddress();
    const email = await followerOf(ann);
    await visitor.post(await pathFor(email));
    await ann.patch('/account', { published: false });
    await ann.addEvent();
    await ann.addEvent({ title: 'Draft', published: false });
    await ann.addEvent({ title: 'Over', when: '2027-01-05 10:00' });
    await ann.post(`/events/${(await ann.addEvent({ title: 'Off' })).id}/cancel`);
    expect(await mailTo(email)).toHaveLength(1);

    for (const published of [true, false, true]) await ann.patch('/account', { published });
    expect((await mailTo(email)).slice(1)).toMatchObject([{ subject: 'New from Ann: Workshop' }]);
  });

  it('are stored at once, but not mailed until she has confirmed her own address', async () => {
    const ann = await publishedAt(url);
    const email = await followerOf(ann);
    expect((await ann.get('/followers')).items).toMatchObject([{ email, confirmed: false }]);
    expect(await mailTo(email)).toEqual([]);
    await ann.confirmAddress();
    expect(await mailTo(email)).toHaveLength(1);
  });

  it('cannot be used to flood an address', async () => {
    const ann = await publishedAt(url);
    await visitor.put('/stand-in/limits', { on: true });
    const follow = () =>
      visitor.send('POST', `/public/${ann.handle}/follow`, { email: 'one@example.test' });
    for (let count = 0; count < 10; count++) expect((await follow()).status).toBe(202);
    expect((await follow()).status).toBe(429);
  });
});
