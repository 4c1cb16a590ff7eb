title: {fr: Nwasser au poulet, en: Nwasser with chicken}
aliases: [nouasser, nouacer, نواصر]
summary:
  fr: Petits carrés de pâte cuits à la vapeur puis abreuvés de sauce, un plat des jours de réunion familiale.
  en: Little pasta squares, steamed and then drenched in sauce, a dish for family gatherings.
type: main
meals: [lunch, dinner]
servings: 4
minutes: 190
festive: true
frequency: sometimes
keeps: 2
goes_with: [tn-slata-tounsia]
art: {vessel: plate, plating: crown, base: macaroni orange, toppings: [drumstick, chickpeas]}
ingredients:
  - 320 g fine_semolina
  - 800 g chicken | en morceaux | in pieces
  - 2 onion | émincés | sliced
  - 3 tbsp tomato_paste
  - 2 tsp paprika
  - 2 tsp tabil
  - 0.5 tsp cinnamon
  - 0.5 tin tinned_chickpeas | égouttés | drained
  - 4 tbsp olive_oil
  - 1.3 l water | pour la sauce | for the sauce
  - 0.5 tsp salt | pour la pâte | for the dough
  - 1 tsp salt | pour la sauce | for the sauce
steps:
  - fr: Pétrissez la semoule avec du sel et un peu moins de la moitié de son poids d’eau, pour une pâte dure. Après 20 min de repos, laminez-la très fin, coupez des carrés grands comme l’ongle et laissez-les sécher 1 h 15.
    en: Knead the semolina with salt and a little under half its weight of water, to make a stiff dough. After a 20 min rest, roll it very thin, cut thumbnail squares and let them dry for 1 h 15.
  - fr: Au fond du couscoussier, faites revenir 10 min le poulet et les oignons dans la moitié de l’huile avec le tabil, le paprika et le concentré de tomate. Ajoutez l’eau, du sel et les pois chiches.
    en: In the base of a steamer, fry the chicken and onions for 10 min in half the oil with the tabil, paprika and tomato purée. Add the water, salt and chickpeas.
  - fr: Enrobez les carrés du reste d’huile et cuisez-les 40 min à la vapeur de la sauce, en les décollant et en les aspergeant d’eau à mi-cuisson. Le jus du poulet doit alors être clair.
    en: Toss the squares in the remaining oil and steam over the sauce for 40 min, separating and sprinkling them with water halfway. By then the chicken juices should run clear.
  - fr: Couvrez les pâtes de sauce bouillante, poudrez de cannelle et laissez absorber 10 min avant d’y poser le poulet.
    en: Cover the pasta with boiling sauce, dust with the cinnamon and let it absorb for 10 min before adding the chicken.
