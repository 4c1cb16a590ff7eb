title: {fr: Poulet au curry et riz, en: Curried chicken with rice}
aliases: [nkhuku, mpunga ndi nkhuku, nkhuku ya lokolo]
summary:
  fr: Poulet du village en sauce jaune sur du riz de Kilombero, le repas que les enfants attendent à Noël.
  en: Village chicken in a yellow gravy on Kilombero rice, the meal that children wait for at Christmas.
type: main
meals: [lunch, dinner]
servings: 4
minutes: 85
festive: true
frequency: sometimes
occasions: [christmas, ceremony, eid_fitr]
keeps: 3
freezes: true
goes_with: [mw-thobwa]
starch: {side: tz-wali-mweupe, dish: {fr: Poulet au curry, en: Curried chicken}, alternatives: [mw-nsima]}
art: {vessel: enamel, plating: beside, base: rice, sauce: smooth gold orange, toppings: [drumstick, tomato]}
ingredients:
  - 1.2 kg chicken | fermier, en morceaux | free-range, in pieces
  - 600 ml water
  - 3 tbsp vegetable_oil
  - 1 onion | haché | chopped
  - 1 tbsp curry_powder
  - 4 tomato | hachées | chopped
  - 340 g rice for_starch
  - salt
steps:
  - fr: Mettez le poulet dans l’eau avec du sel et cuisez-le 45 min à couvert, à feu moyen. Versez le jus restant dans un bol.
    en: Put the chicken in the water with salt and cook it, covered, over medium heat for 45 min. Pour what liquid is left into a bowl.
  - fr: Ajoutez l’huile dans la marmite et faites dorer les morceaux 8 min, puis l’oignon et le curry 3 min.
    en: Add the oil to the pot and brown the pieces for 8 min, then the onion and curry powder for 3 min.
  - fr: Ajoutez les tomates et le jus, et laissez mijoter 18 min, jusqu’à ce que la sauce soit lisse et la viande cuite jusqu’à l’os.
    en: Add the tomatoes and the liquid, and simmer for 18 min, until the gravy is smooth and the meat is done to the bone.
  - fr: Pendant ce temps, triez le riz, lavez-le et cuisez-le 18 min à couvert dans deux fois son volume d’eau salée.
    en: Meanwhile, sort the rice, wash it and cook it covered for 18 min in twice its volume of salted water.
    for_starch: true
