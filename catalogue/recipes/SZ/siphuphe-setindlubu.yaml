title: {fr: Siphuphe setindlubu, en: Siphuphe setindlubu}
aliases: [jugo bean mash]
summary:
  fr: Purée épaisse de pois bambara liée au maïs, un déjeuner d’hiver à la campagne.
  en: A thick mash of jugo beans bound with maize, a winter lunch in the countryside.
type: main
meals: [lunch, dinner]
servings: 4
minutes: 140
frequency: sometimes
keeps: 3
freezes: true
advance:
  hours: 12
  fr: Laissez tremper les pois bambara du soir au matin.
  en: Let the Bambara beans soak from evening to morning.
art: {vessel: calabash, plating: pool, base: mash tan, toppings: [chickpeas brown]}
ingredients:
  - 350 g bambara_beans
  - 100 g maize_flour
  - 20 g butter
  - salt
steps:
  - fr: Dans une eau propre et abondante, faites bouillir vivement les pois bambara 10 min, puis doucement 1 h 40.
    en: In plenty of clean water, boil the Bambara beans hard for 10 min, then gently for 1 h 40.
  - fr: Ne laissez de l’eau qu’à leur niveau et écrasez-les au pilon dans la marmite.
    en: Leave only enough water to reach their level and crush them in the pot with a pestle.
  - fr: Ajoutez la farine de maïs et du sel et cuisez 20 min à feu doux en remuant, avec un peu d’eau chaude si la purée durcit.
    en: Add the maize flour and salt and cook over low heat for 20 min, stirring, with a little hot water if the mash stiffens.
  - fr: Laissez fondre le beurre dessus au moment de servir.
    en: Let the butter melt on top as you serve.
