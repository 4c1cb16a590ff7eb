title: {fr: Patates douces et haricots, en: Sweet potatoes and beans}
aliases: [ibijumba n’ibishyimbo]
summary:
  fr: Le repas de base des collines rwandaises, accompagné d’un gobelet d’ikivuguto, le lait fermenté.
  en: The basic meal of Rwanda’s hills, taken with a mug of ikivuguto, the local soured milk.
type: main
meals: [lunch, dinner]
servings: 4
minutes: 35
frequency: everyday
keeps: 3
art: {vessel: enamel, plating: beside, base: tubers yellow, sauce: beans brown}
ingredients:
  - 4 sweet_potato
  - 2 tin tinned_kidney_beans
  - 1 red_onion
  - 3 african_aubergine | intoryi | intoryi
  - 2 tbsp vegetable_oil
  - 600 ml soured_milk
  - salt
steps:
  - fr: Pelez les patates douces, coupez-les en deux et cuisez-les 22 min à couvert dans peu d’eau.
    en: Peel and halve the sweet potatoes and cook them covered for 22 min in a little water.
  - fr: Pendant ce temps, faites revenir l’oignon et les aubergines en lamelles 8 min dans l’huile. Ajoutez les haricots égouttés, du sel et une louche d’eau, et laissez cuire 10 min.
    en: Meanwhile, fry the sliced onion and aubergines in the oil for 8 min. Add the drained beans, salt and a ladle of water, and cook for 10 min.
  - fr: Servez les patates sur les haricots, et le lait caillé bien frais dans des gobelets.
    en: Serve the sweet potatoes on the beans, and the soured milk cold in mugs.
