title: {fr: Beyaynetu, en: Beyaynetu}
aliases: [yetsom beyaynetu, beyainatu]
summary:
  fr: Le grand plateau de jeûne, où lentilles, pois et légumes forment des tas de couleur sur l’injera.
  en: The great fasting platter, with lentils, peas and vegetables in coloured mounds on injera.
type: main
meals: [lunch, dinner]
servings: 6
minutes: 120
festive: true
frequency: sometimes
occasions: [friday]
keeps: 2
goes_with: [et-azifa, et-buticha, et-senig-karia]
starch: {side: et-injera-achetee, dish: {fr: Beyaynetu, en: Beyaynetu}, alternatives: [et-injera]}
art: {vessel: basket, plating: crown, base: flatbread, toppings: [beans rust, leaves, chickpeas yellow, fruit_cubes crimson]}
ingredients:
  - 5 red_onion | hachés | chopped
  - 6 tbsp vegetable_oil
  - 8 clove garlic | pilé | crushed
  - 150 g split_peas
  - 1.5 tsp turmeric
  - 150 g red_lentils
  - 2 tbsp berbere
  - 2 beetroot | pelées, en dés | peeled, diced
  - 400 g kale | émincé | shredded
  - 400 g cabbage | en lanières | in strips
  - 2 carrot | en bâtonnets | in batons
  - 3 tomato
  - 60 g shiro_powder
  - 2 green_chilli optional
  - 9 injera for_starch
  - salt
steps:
  - fr: Dans une grande poêle, faites fondre les oignons dans l’huile 15 min, ajoutez l’ail, salez et répartissez cette base entre quatre casseroles, en gardant une cuillerée dans la poêle.
    en: In a large frying pan, soften the onions in the oil for 15 min, add the garlic, season and share this base between four pans, leaving a spoonful in the frying pan.
  - fr: Dans la première, cuisez les pois cassés 50 min à feu doux avec la moitié du curcuma et quatre fois leur volume d’eau, jusqu’à ce qu’ils s’écrasent.
    en: In the first, simmer the split peas for 50 min with half the turmeric and four times their volume of water, until they crush easily.
  - fr: Pendant ce temps, faites revenir le berbéré dans la deuxième, ajoutez les lentilles corail et trois fois leur volume d’eau, et laissez mijoter 25 min.
    en: Meanwhile, fry the berbere in the second, add the red lentils and three times their volume of water, and simmer for 25 min.
  - fr: Étuvez séparément les betteraves et le chou kale dans les deux dernières, 25 min à couvert avec un fond d’eau.
    en: Braise the beetroot and the kale separately in the last two, covered, with a little water for 25 min.
  - fr: Réservez le kale au chaud. Dans sa casserole, étuvez le chou blanc et les carottes 20 min à couvert, avec le reste du curcuma et un fond d’eau.
    en: Take out the kale and keep it warm. In its pan, braise the cabbage and carrots, covered, for 20 min with the remaining turmeric and a little water.
  - fr: Pendant ce temps, fouettez la poudre de shiro dans la poêle avec quatre fois son volume d’eau et laissez épaissir 15 min à feu doux.
    en: Meanwhile, whisk the shiro powder into the frying pan with four times its volume of water and thicken over low heat for 15 min.
  - fr: Hachez les tomates et les piments verts en salade. Goûtez et salez chaque préparation.
    en: Chop the tomatoes and green chillies into a salad. Taste and season each dish.
  - fr: Tapissez un plateau d’injeras et disposez chaque préparation en tas, en alternant les couleurs.
    en: Line a tray with the injera and set out each dish in mounds, alternating the colours.
    for_starch: true
