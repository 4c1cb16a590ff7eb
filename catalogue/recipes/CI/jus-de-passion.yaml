title: {fr: Jus de passion, en: Ivorian passion fruit juice}
summary:
  fr: Le jus jaune et acidulé que les restaurants d’Abidjan pressent chaque matin.
  en: The tart yellow juice that Abidjan restaurants make fresh every morning.
type: drink
servings: 4
minutes: 10
frequency: sometimes
keeps: 2
freezes: true
art: {vessel: glass, plating: pool, sauce: smooth gold, toppings: [ice]}
ingredients:
  - 12 passion_fruit
  - 800 ml water
  - 70 g sugar
  - 8 ice | en cubes | cubes
steps:
  - fr: Videz les fruits de la passion dans un mixeur avec l’eau et donnez quelques brèves impulsions, sans broyer les graines.
    en: Scoop the passion fruit into a blender with the water and pulse briefly, without grinding the seeds.
  - fr: Filtrez en frottant avec le dos d’une cuillère et ajoutez le sucre.
    en: Strain, rubbing with the back of a spoon, and add the sugar.
  - fr: Remuez juste avant de verser sur les glaçons, car la pulpe retombe.
    en: Stir just before pouring over the ice, as the pulp sinks.
