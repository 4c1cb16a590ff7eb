title: {fr: Nyama na irio, en: Nyama na irio}
aliases: [irio]
summary:
  fr: Purée de petits pois creusée en nid pour du bœuf en sauce, repas du dimanche autour du mont Kenya.
  en: Pea mash hollowed into a nest for beef in gravy, a Sunday meal around Mount Kenya.
type: main
meals: [lunch, dinner]
servings: 4
minutes: 45
festive: true
frequency: sometimes
keeps: 2
goes_with: [ke-kachumbari]
art: {vessel: plate, plating: crown, base: mash light_green, toppings: [meat, peas]}
ingredients:
  - 850 g potato | pelées, en morceaux | peeled and cut up
  - 350 g peas
  - 140 g sweetcorn
  - 25 g butter
  - 450 g beef_steak | en lanières | in strips
  - 2 tbsp vegetable_oil
  - 1 onion | émincé | sliced
  - 2 tomato | râpées | grated
  - 150 ml water
  - salt
steps:
  - fr: Cuisez les pommes de terre 20 min à l’eau salée, en ajoutant les petits pois à mi-cuisson.
    en: Boil the potatoes in salted water for 20 min, adding the peas halfway.
  - fr: Pendant ce temps, saisissez le bœuf dans l’huile 4 min. Ajoutez l’oignon, les tomates, l’eau et du sel, et laissez réduire 15 min.
    en: Meanwhile, sear the beef in the oil for 4 min. Add the onion, tomatoes, water and salt, and reduce for 15 min.
  - fr: Écrasez les légumes égouttés avec le beurre, puis mêlez-y le maïs doux sur feu doux.
    en: Mash the drained vegetables with the butter, then stir in the sweetcorn over low heat.
  - fr: Formez un nid dans chaque assiette et remplissez-le de viande et de jus.
    en: Make a nest on each plate and fill it with meat and gravy.
