title: {fr: Kuindiong, en: Kuindiong}
summary:
  fr: Semoule cuite dans le yaourt et arrosée de beurre clarifié, le dessert dont les Dinka régalent leurs hôtes.
  en: Semolina cooked in yoghurt and topped with clarified butter, the sweet with which the Dinka welcome guests.
type: dessert
servings: 6
minutes: 25
frequency: regional
keeps: 2
art: {vessel: calabash, plating: pool, base: porridge cream, toppings: [butter gold]}
ingredients:
  - 450 g yoghurt
  - 450 ml milk
  - 150 g fine_semolina
  - 50 g sugar
  - 3 tbsp ghee
steps:
  - fr: Amenez le lait et les trois quarts du yaourt au frémissement sans cesser de tourner.
    en: Bring the milk and three quarters of the yoghurt to a simmer, stirring all the time.
  - fr: Ajoutez la semoule en filet et battez 8 min, puis mettez le sucre.
    en: Add the semolina in a stream and beat for 8 min, then put in the sugar.
  - fr: Cuisez à part le reste du yaourt dans le ghee 8 min, jusqu’à ce qu’il se sépare en grains dorés.
    en: Separately, cook the remaining yoghurt in the ghee for 8 min, until it splits into golden grains.
  - fr: Versez les grains et le gras sur la semoule chaude.
    en: Pour both grains and fat over the hot semolina.
