title: {fr: Tenue militaire, en: Tenue militaire}
aliases: [gâteau de maïs aux feuilles de macabo]
summary:
  fr: Pain de farine de maïs marbré de feuilles vertes comme un treillis, un repas rustique de l’Ouest.
  en: A maize flour pudding mottled with green leaves like army camouflage, a country meal of the West.
type: main
meals: [lunch, dinner]
servings: 4
minutes: 105
frequency: regional
keeps: 2
art: {vessel: leaf, plating: pile, toppings: [roll khaki, leaves, avocado]}
ingredients:
  - 350 g maize_flour
  - 250 g taro_leaves | jeunes, de macabo si possible | young, from cocoyam if possible
  - 6 tbsp palm_oil
  - 500 ml water | chaude | hot
  - 0.5 scotch_bonnet optional
  - 3 banana_leaf
  - 1 avocado optional
  - 1 tsp salt
steps:
  - fr: Mouillez la farine de maïs avec l’eau chaude additionnée du sel et laissez-la gonfler 10 min.
    en: Wet the maize flour with the hot water and the salt and let it swell for 10 min.
  - fr: Retirez les nervures des feuilles de taro et déchirez-les grossièrement.
    en: Strip the ribs from the taro leaves and tear them roughly.
  - fr: Ajoutez à la pâte l’huile de palme et le piment écrasé, puis les feuilles, en mélangeant peu pour garder les taches.
    en: Add the palm oil and crushed Scotch bonnet to the dough, then the leaves, mixing only lightly to keep the patches.
  - fr: Emballez par portions dans les feuilles de bananier chauffées et cuisez 1 h 15 à la vapeur. Les feuilles de taro doivent être fondantes.
    en: Wrap in portions in the warmed banana leaves and steam for 1 h 15. The taro leaves must be completely soft.
  - fr: Coupez en tranches épaisses et servez avec des quartiers d’avocat.
    en: Cut into thick slices and serve with wedges of avocado.
