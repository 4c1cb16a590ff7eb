title: {fr: Plantain bouilli et gravy aux œufs, en: Boiled plantain and egg gravy}
summary:
  fr: Des œufs pris dans une fondue d’oignons pimentée, sur du plantain, pour bien commencer la journée.
  en: Eggs set in peppery fried onions, over plantain, for a solid start to the day.
type: breakfast
meals: [breakfast, dinner]
servings: 4
minutes: 30
frequency: everyday
keeps: 0
starch: {side: cm-plantains-bouillis, dish: {fr: Gravy aux œufs, en: Egg gravy}, alternatives: [cm-manioc-bouilli, rw-ibijumba]}
art: {vessel: enamel, plating: beside, sauce: onion orange, toppings: [whole_plantain, egg]}
ingredients:
  - 2 onion | émincés | sliced
  - 0.5 scotch_bonnet optional | haché | chopped
  - 1 tbsp tomato_paste
  - 3 tbsp vegetable_oil
  - 6 egg
  - 4 ripe_plantain for_starch | fermes | firm
  - salt
steps:
  - fr: Faites fondre les oignons et le piment 8 min dans l’huile. Ajoutez le concentré de tomate, un trait d’eau et du sel, et laissez réduire 5 min.
    en: Soften the onions and Scotch bonnet in the oil for 8 min. Add the tomato purée, a dash of water and salt, and reduce for 5 min.
  - fr: Pendant ce temps, cuisez les plantains pelés, en moitiés, 18 min à l’eau bouillante et égouttez-les.
    en: Meanwhile, cook the peeled, halved plantains in boiling water for 18 min and drain them.
    for_starch: true
  - fr: Battez les œufs, coulez-les dans la sauce et remuez lentement 4 min, jusqu’à ce qu’ils soient pris.
    en: Beat the eggs, run them into the gravy and stir slowly for 4 min, until set.
