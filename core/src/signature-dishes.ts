/** Each country's best-known dish: it illustrates the country and leads lists and searches. */
export const SIGNATURE_DISH_IDS: ReadonlySet<string> = new Set(
  `ao-muamba-de-galinha bf-to-sauce-gombo bi-mukeke bj-amiwo bw-seswaa cd-poulet-moambe cf-ngunza
  cg-saka-saka ci-garba cm-ndole cv-cachupa-rica dj-skoudehkaris dz-couscous-algerois eg-koshari
  er-zigni et-doro-wat ga-poulet-nyembwe gh-waakye gm-domoda gn-konkoe gq-pepesup
  gw-caldo-de-mancarra ke-nyama-choma km-langouste-vanille lr-cassava-leaf ls-papa-le-moroho
  ly-bazin ma-tajine-poulet-citron-olives mg-romazava ml-tigadeguena mr-maru-we-lham
  mu-dholl-puri mw-chambo mz-frango-piri-piri na-kapana ne-dambou ng-jollof-rice rw-brochettes
  sc-pwason-griye sd-aseeda-tagalia sl-cassava-leaf-plasas sn-thieboudienne so-bariis-iskukaris
  ss-kajaik st-calulu sz-sishwala td-daraba tg-djenkoume tn-couscous-poisson tz-chipsi-mayai
  ug-luwombo za-bobotie zm-ifisashi zw-sadza-nenyama`.split(/\s+/),
);
