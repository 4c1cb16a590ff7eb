title: {fr: Caril de galinha, en: Caril de galinha}
aliases: [caril de frango com coco]
summary:
  fr: Poulet au curry et au lait de coco, hérité des familles goanaises et cuisiné dans tout le pays.
  en: Chicken with curry powder and coconut milk, handed down from Goan families and cooked across the country.
type: main
meals: [lunch, dinner]
servings: 4
minutes: 60
frequency: everyday
occasions: [eid_fitr]
keeps: 3
freezes: true
starch: {side: tz-wali-mweupe, dish: {fr: Caril de galinha, en: Caril de galinha}, alternatives: [mz-xima, tz-wali-wa-nazi]}
art: {vessel: clay, plating: beside, base: rice, sauce: creamy gold, toppings: [drumstick], finish: herbs}
ingredients:
  - 900 g chicken | en morceaux | in pieces
  - 2 tbsp vegetable_oil
  - 2 onion | hachés fin | finely chopped
  - 4 clove garlic | pilé | crushed
  - 1.5 tbsp curry_powder
  - 2 tomato | pelées, hachées | peeled and chopped
  - 300 ml coconut_milk
  - 200 ml water
  - 2 bird_chilli optional
  - 320 g rice for_starch
  - salt
steps:
  - fr: Laissez les oignons blondir 7 min dans l’huile, puis ajoutez l’ail, le curry et les tomates pour 4 min.
    en: Let the onions go golden in the oil for 7 min, then add the garlic, curry powder and tomatoes for 4 min.
  - fr: Retournez-y le poulet salé, versez l’eau et la moitié du lait de coco et ajoutez les piments entiers. Couvrez et laissez mijoter 30 min.
    en: Turn the salted chicken in it, pour in the water and half the coconut milk and add the whole chillies. Cover and simmer for 30 min.
  - fr: Pendant ce temps, versez le riz dans deux fois son volume d’eau bouillante salée et cuisez-le 17 min sous couvercle, à feu doux.
    en: Meanwhile, pour the rice into twice its volume of boiling salted water and cook it under a lid for 17 min, on low heat.
    for_starch: true
  - fr: Quand le jus du poulet sort clair, ajoutez le reste du lait de coco et laissez épaissir 8 min sans couvrir.
    en: When the chicken juices run clear, add the remaining coconut milk and let it thicken for 8 min with the lid off.
