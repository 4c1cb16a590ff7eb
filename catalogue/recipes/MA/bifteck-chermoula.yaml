title: {fr: Bifteck à la chermoula, en: Minute steak with chermoula}
aliases: [بفتيك مشرمل]
summary:
  fr: Tranches de bœuf très fines frottées d’ail, de coriandre et de cumin, poêlées pour un dîner de semaine.
  en: Very thin slices of beef rubbed with garlic, coriander and cumin, pan-fried for a weeknight dinner.
type: main
meals: [lunch, dinner]
servings: 4
minutes: 28
frequency: sometimes
keeps: 0
goes_with: [ma-frites, ma-salade-marocaine]
starch: {side: ma-pain-rond, dish: {fr: Bifteck à la chermoula, en: Minute steak with chermoula}, alternatives: [ma-frites, dz-baguette]}
art: {vessel: plate, plating: beside, base: loaf, toppings: [chips brown, tomato, lime yellow], finish: herbs}
ingredients:
  - 500 g beef_steak | en tranches très fines | very thinly sliced
  - 3 clove garlic
  - 0.5 bunch fresh_coriander
  - 2 tsp cumin
  - 2 tsp paprika
  - 3 tbsp olive_oil
  - 3 tomato
  - 0.5 lemon
  - 350 g round_bread for_starch
  - salt
steps:
  - fr: Hachez ensemble l’ail et la coriandre, puis liez-les avec le cumin, le paprika, du sel et les deux tiers de l’huile d’olive.
    en: Chop the garlic and coriander together, then bind them with the cumin, paprika, salt and two thirds of the olive oil.
  - fr: Frottez-en les steaks de bœuf et laissez-les s’imprégner 10 min.
    en: Rub this into the beef steaks and leave to marinate for 10 min.
  - fr: Pendant ce temps, coupez les tomates en deux et poêlez-les 6 min dans le reste d’huile, côté chair. Mettez-les dans le plat.
    en: Meanwhile, halve the tomatoes and fry them cut side down in the remaining oil for 6 min. Move them to the serving dish.
  - fr: Saisissez la viande à feu vif sans la serrer, 1 min par face, pour qu’elle colore avant que l’ail ne brûle.
    en: Sear the meat over high heat without crowding it, 1 min a side, so that it colours before the garlic burns.
  - fr: Décollez les sucs avec le jus de citron et un peu d’eau, puis versez sur la viande.
    en: Loosen the pan juices with the lemon juice and a little water, then pour over the meat.
  - fr: Servez le pain à côté pour éponger le jus.
    en: Serve the bread alongside to soak up the juices.
    for_starch: true
