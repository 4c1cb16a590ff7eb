title: {fr: Ambrevades au coco, en: Pigeon peas in coconut}
aliases: [ambrevades au curry, ntsuzi]
summary:
  fr: Pois d’Angole au lait de coco et à la cardamome sur du riz, le déjeuner des villages en saison sèche.
  en: Pigeon peas with coconut milk and cardamom over rice, the village lunch of the dry season.
type: main
meals: [lunch, dinner]
servings: 4
minutes: 85
frequency: everyday
keeps: 3
freezes: true
goes_with: [km-poutou]
starch: {side: tz-wali-mweupe, dish: {fr: Ambrevades au coco, en: Pigeon peas in coconut}, alternatives: [tz-wali-wa-nazi, cm-manioc-bouilli]}
advance:
  hours: 10
  fr: Triez les pois d’Angole et mettez-les à tremper.
  en: Pick over the pigeon peas and put them to soak.
art: {vessel: calabash, plating: beside, base: rice, sauce: beans gold, toppings: []}
ingredients:
  - 220 g pigeon_peas
  - 280 ml coconut_milk
  - 1 onion | haché | chopped
  - 1 tomato | hachée | chopped
  - 4 cardamom | gousses écrasées | pods, crushed
  - 1 tsp turmeric
  - 280 g rice for_starch
  - salt
steps:
  - fr: Dans une eau renouvelée, faites bouillir fort les pois d’Angole 10 min, puis doucement 45 min. Égouttez-les quand ils s’écrasent.
    en: In fresh water, boil the pigeon peas hard for 10 min, then gently for 45 min. Drain when they crush easily.
  - fr: Remettez-les sur le feu avec l’oignon, la tomate, la cardamome, le curcuma, le lait de coco et du sel. Remuez de temps en temps pendant 20 min.
    en: Return them to the heat with the onion, tomato, cardamom, turmeric, coconut milk and salt. Stir now and then for 20 min.
  - fr: Pendant ce temps, faites absorber au riz deux fois son volume d’eau salée, en 17 min à couvert. Versez les pois crémeux dessus.
    en: Meanwhile, let the rice absorb twice its volume of salted water, covered, over 17 min. Pour the creamy peas on top.
    for_starch: true
