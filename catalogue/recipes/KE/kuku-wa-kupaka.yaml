title: {fr: Kuku wa kupaka, en: Kuku wa kupaka}
aliases: [kuku paka]
summary:
  fr: Poulet grillé puis nappé d’une sauce épaisse au coco, fierté des tables de fête de Mombasa.
  en: Chicken charred, then coated in thick coconut sauce, the pride of Mombasa’s feast tables.
type: main
meals: [lunch, dinner]
servings: 4
minutes: 80
festive: true
frequency: regional
occasions: [iftar, eid_fitr]
keeps: 3
freezes: true
goes_with: [ke-kachumbari]
starch: {side: tz-wali-mweupe, dish: {fr: Kuku wa kupaka, en: Kuku wa kupaka}, alternatives: [tz-wali-wa-nazi, ke-chapati-nature]}
art: {vessel: clay, plating: beside, base: rice, sauce: creamy yellow, toppings: [drumstick, chilli green]}
ingredients:
  - 1 kg chicken | en morceaux | in pieces
  - 4 clove garlic
  - 20 g ginger
  - 2 green_chilli optional
  - 1 lemon
  - 1 onion
  - 1 tomato
  - 1 tsp turmeric
  - 400 ml coconut_milk
  - 300 g basmati_rice for_starch
  - salt
steps:
  - fr: Pilez l’ail, le gingembre et les piments verts avec du sel et le jus du citron. Enduisez-en le poulet entaillé et attendez 20 min.
    en: Pound the garlic, ginger and green chillies with salt and the lemon juice. Rub into the slashed chicken and leave for 20 min.
  - fr: Passez-le 25 min sous le gril ou sur la braise, jusqu’à ce que la peau noircisse par endroits.
    en: Cook it under the grill or over coals for 25 min, until the skin blackens in places.
  - fr: Pendant ce temps, mixez l’oignon et la tomate, cuisez-les 8 min avec le curcuma, puis versez le lait de coco et tournez jusqu’au frémissement.
    en: Meanwhile, blend the onion and tomato, cook with the turmeric for 8 min, then add the coconut milk and stir to a simmer.
  - fr: Terminez le poulet 15 min dans la sauce, en l’arrosant, jusqu’à ce que son jus soit clair.
    en: Finish the chicken in the sauce for 15 min, basting, until its juices run clear.
  - fr: Pendant ce temps, cuisez le riz 12 min à couvert dans une fois et demie son volume d’eau salée ; il recevra la sauce.
    en: Meanwhile, cook the rice, covered, in one and a half times its volume of salted water for 12 min, ready for the sauce.
    for_starch: true
