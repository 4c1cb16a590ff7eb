title: {fr: Boulettes en feuilles de chou, en: Oumens onder die kombers}
aliases: [koolfrikkadelle, ouma onder die kombers]
summary:
  fr: Les « vieux sous la couverture », boulettes enveloppées de chou et braisées, un dîner d’hiver du Cap.
  en: “Old folk under the blanket”, meatballs tucked into cabbage and braised, a Cape winter supper.
type: main
meals: [lunch, dinner]
servings: 4
minutes: 75
frequency: regional
keeps: 3
freezes: true
starch: {side: ci-riz-blanc, dish: {fr: Boulettes en feuilles de chou, en: Oumens onder die kombers}, alternatives: [za-mashed-potato]}
art: {vessel: plate, plating: beside, base: rice, sauce: clear caramel, toppings: [roll light_green]}
ingredients:
  - 450 g minced_lamb
  - 500 g cabbage | grandes feuilles | large leaves
  - 2 onion
  - 1 slice sliced_bread
  - 1 egg
  - 0.5 tsp nutmeg
  - 1 tbsp vegetable_oil
  - 280 g rice for_starch
  - 0.75 tsp salt
  - salt for_starch | pour le riz | for the rice
steps:
  - fr: Blanchissez les feuilles de chou 4 min et amincissez leur côte.
    en: Blanch the cabbage leaves for 4 min and pare down their ribs.
  - fr: Mélangez l’agneau haché, le pain de mie mouillé et pressé, l’œuf, la muscade, du sel et la moitié des oignons, râpés. Formez des boulettes de la taille d’un œuf et enveloppez chacune d’une feuille.
    en: Mix the minced lamb, the soaked and squeezed bread, egg, nutmeg, salt and half the onions, grated. Shape egg-sized meatballs and wrap each in a leaf.
  - fr: Dorez le reste des oignons dans l’huile, serrez les paquets dessus, mouillez à mi-hauteur et braisez 40 min à couvert.
    en: Brown the remaining onions in the oil, pack the parcels on top, add water to come halfway and braise, covered, for 40 min.
  - fr: Pendant ce temps, cuisez le riz 15 min à l’eau salée et égouttez-le ; il boira le jus de braisage.
    en: Meanwhile, boil the rice in salted water for 15 min and drain it; it will soak up the braising juices.
    for_starch: true
