title: {fr: Rghaif farcis à l’oignon, en: Onion-stuffed rghaif}
aliases: [msemen bel chehma, rghaif bechahma, رغايف بالشحمة, مسمن بالشحمة]
summary:
  fr: Msemen salés à l’oignon, au paprika et à la graisse de mouton, pour les matins froids et le ftour.
  en: Savoury msemen with onion, paprika and mutton fat, for cold mornings and for breaking the fast.
type: snack
meals: [breakfast]
servings: 6
minutes: 95
frequency: sometimes
occasions: [iftar]
keeps: 1
freezes: true
goes_with: [ma-the-menthe]
art: {vessel: plate, plating: pile, toppings: [pancake orange], finish: herbs}
ingredients:
  - 350 g wheat_flour
  - 100 g fine_semolina
  - 270 ml water | tiède | warm
  - 3 onion | hachés fin | finely chopped
  - 70 g lamb_fat | hachée | minced
  - 1 bunch parsley | haché | chopped
  - 1 tbsp paprika
  - 1 tsp cumin
  - 3 tbsp vegetable_oil
  - 1 tsp salt | pour la pâte | for the dough
  - 0.5 tsp salt | pour la farce | for the filling
steps:
  - fr: Pétrissez 10 min la farine, la semoule, l’eau et du sel. Partagez en petites boules huilées et couvrez-les 25 min.
    en: Knead the flour, semolina, water and salt for 10 min. Divide into small oiled balls and leave, covered, for 25 min.
  - fr: Pendant ce temps, faites perdre leur eau aux oignons 8 min à la poêle. Une fois froids, mêlez-les à la graisse de mouton, au persil, au paprika et au cumin, et salez.
    en: Meanwhile, cook the moisture out of the onions in a pan for 8 min. Once cold, mix with the lamb fat, parsley, paprika, cumin and salt.
  - fr: Étirez chaque boule avec de l’huile, parsemez de farce et rabattez les quatre côtés.
    en: Stretch each ball out with oil, scatter with filling and fold in all four sides.
  - fr: Aplatissez doucement et cuisez 6 min à la poêle, à feu moyen, en retournant, jusqu’à ce que la pâte soit rousse et croustillante.
    en: Flatten gently and cook in a frying pan for 6 min over medium heat, turning, until russet and crisp.
