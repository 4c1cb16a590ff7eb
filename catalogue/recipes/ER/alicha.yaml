title: {fr: Alicha de légumes, en: Vegetable alicha}
aliases: [alicha, alitcha ahmilti]
summary:
  fr: Pommes de terre, haricots verts et courgettes au curry doux, servis à côté des sauces rouges ou les jours de jeûne.
  en: Potatoes, green beans and courgettes in mild curry, served beside the red sauces or on fasting days.
type: main
meals: [lunch, dinner]
servings: 4
minutes: 45
frequency: everyday
keeps: 3
starch: {side: et-injera-achetee, dish: {fr: Alicha de légumes, en: Vegetable alicha}, alternatives: [et-injera, et-dabo]}
art: {vessel: basket, plating: beside, base: flatbread, sauce: chunky gold, toppings: [potato, green_beans, courgette]}
ingredients:
  - 1 onion | émincé | sliced
  - 3 tbsp vegetable_oil
  - 2 tsp curry_powder
  - 3 potato | en bâtons | in thick sticks
  - 250 g green_beans
  - 200 ml water
  - 2 courgette | en bâtons | in thick sticks
  - 3 clove garlic | émincé | sliced
  - 6 injera for_starch
  - salt
steps:
  - fr: Attendrissez l’oignon dans l’huile 4 min et saupoudrez de curry.
    en: Soften the onion in the oil for 4 min and sprinkle in the curry powder.
  - fr: Ajoutez les pommes de terre, les haricots verts, l’eau et du sel, puis laissez cuire à couvert 15 min à feu moyen.
    en: Add the potatoes, green beans, water and salt, then cover over medium heat for 15 min.
  - fr: Ajoutez les courgettes et l’ail et cuisez encore 10 min ; tout doit être tendre sans se défaire.
    en: Add the courgettes and garlic and cook for 10 min more; everything should be tender but intact.
  - fr: Faites évaporer le dernier jus.
    en: Boil off the last of the liquid.
  - fr: Servez sur les injeras.
    en: Serve on the injera.
    for_starch: true
