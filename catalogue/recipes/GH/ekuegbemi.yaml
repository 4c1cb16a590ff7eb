title: {fr: Ekuegbemi, en: Ekuegbemi}
aliases: [ekwegbemi, corn grits porridge]
summary:
  fr: Bouillie épaisse de semoule de maïs, qui se mange à la cuillère et cale toute la matinée.
  en: A thick porridge of maize grits, eaten with a spoon and filling for the whole morning.
type: breakfast
meals: [breakfast]
servings: 4
minutes: 30
frequency: sometimes
keeps: 1
goes_with: [za-sliced-bread]
art: {vessel: enamel, plating: pool, base: porridge cream, finish: spice}
ingredients:
  - 200 g maize_grits
  - 1.1 l water
  - 200 ml milk
  - 45 g sugar
  - 1 pinch nutmeg
  - 1 pinch salt
steps:
  - fr: Lavez la semoule de maïs et jetez les pellicules qui flottent.
    en: Wash the maize grits and pour off any floating husks.
  - fr: Versez-la dans l’eau bouillante salée et tournez jusqu’à la reprise de l’ébullition. Couvrez, car elle éclabousse, et cuisez 22 min à feu doux en remuant parfois.
    en: Pour into the boiling salted water and stir until it boils again. Cover, as it spits, and cook on low for 22 min, stirring occasionally.
  - fr: Ajoutez le sucre et la muscade, puis entourez chaque portion de lait froid.
    en: Add the sugar and nutmeg, then pour a moat of cold milk round each helping.
