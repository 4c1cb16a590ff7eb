title: {fr: Koki de maïs, en: Koki corn}
aliases: [corn koki]
summary:
  fr: Maïs frais écrasé avec un peu d’huile rouge et de verdure, cuit en feuilles dès les premières récoltes.
  en: Fresh maize crushed with a little red oil and greens, steamed in leaves as soon as the harvest starts.
type: main
meals: [breakfast, lunch, dinner]
servings: 4
minutes: 85
frequency: sometimes
keeps: 3
freezes: true
art: {vessel: basket, plating: pile, toppings: [roll yellow, parcel, corn]}
ingredients:
  - 8 corn_cob
  - 100 g maize_grits
  - 120 g spinach
  - 4 tbsp palm_oil
  - 0.5 scotch_bonnet optional
  - 3 banana_leaf
  - 1 tsp salt
steps:
  - fr: Détachez les grains des épis de maïs et broyez-les grossièrement avec le piment, sans eau.
    en: Strip the kernels from the corn cobs and grind them coarsely with the Scotch bonnet, without water.
  - fr: Ajoutez la semoule de maïs, le sel et l’huile de palme fondue. La pâte doit tomber lourdement de la cuillère.
    en: Add the maize grits, salt and melted palm oil. The batter should drop heavily from the spoon.
  - fr: Mêlez-y les épinards en lanières, puis enfermez des louches de pâte dans les feuilles de bananier ébouillantées.
    en: Stir in the spinach in ribbons, then seal ladlefuls of batter in the scalded banana leaves.
  - fr: Rangez les paquets debout au-dessus d’eau bouillante, couvrez et laissez prendre 1 h. Servez chaud ou froid.
    en: Stand the parcels above boiling water, cover and leave to set for 1 h. Serve hot or cold.
