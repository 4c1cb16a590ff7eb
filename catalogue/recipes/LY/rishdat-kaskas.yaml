title: {fr: Rishdat kaskas, en: Rishdat kaskas}
aliases: [rishta kaskas, rishda, رشدة كسكاس]
summary:
  fr: Nouilles fines comme des cheveux, cuites à la vapeur sous une sauce au potiron, pour les grandes occasions.
  en: Hair-fine noodles, steamed and served under a pumpkin sauce on big occasions.
type: main
meals: [lunch, dinner]
servings: 6
minutes: 140
festive: true
frequency: sometimes
occasions: [ceremony]
keeps: 2
art: {vessel: plate, plating: crown, base: noodles orange, toppings: [meat, pumpkin, onion rust, chickpeas]}
ingredients:
  - 500 g wheat_flour
  - 40 g cornflour
  - 900 g lamb
  - 5 onion | émincés | sliced
  - 500 g pumpkin | en morceaux | in pieces
  - 1 tin tinned_chickpeas | égouttés | drained
  - 4 tbsp tomato_paste
  - 1 tbsp baharat | à défaut de hararat libyen | standing in for Libyan hararat
  - 0.5 tsp cinnamon
  - 5 tbsp olive_oil
  - 1.6 l water | pour la sauce | for the sauce
  - 1.5 tsp salt | pour la sauce | for the sauce
  - 1 tsp salt | pour la pâte | for the dough
steps:
  - fr: Faites revenir l’agneau et les oignons 12 min dans la moitié de l’huile, ajoutez concentré de tomate, baharat, sel et eau, et laissez mijoter 1 h.
    en: Fry the lamb and onions in half the oil for 12 min, add the tomato purée, baharat, salt and water, and simmer for 1 h.
  - fr: Pendant ce temps, pétrissez la farine avec du sel et un peu moins de la moitié de son poids d’eau, en pâte très ferme. Après 30 min, laminez-la en la poudrant de fécule et coupez-la en fils aussi fins que possible.
    en: Meanwhile, knead the flour with salt and a little under half its weight of water to a very stiff dough. After 30 min, run it through a pasta machine, dusting with the cornflour, and cut into the finest threads you can.
  - fr: Ajoutez potiron et pois chiches à la sauce. Enrobez les nouilles du reste d’huile et cuisez-les 30 min à la vapeur au-dessus, en les démêlant à mi-cuisson.
    en: Add the pumpkin and chickpeas to the sauce. Toss the noodles in the remaining oil and steam above it for 30 min, untangling them halfway.
  - fr: Poudrez-les de cannelle, arrosez-les de sauce jusqu’à ce qu’elles soient souples et couvrez de la garniture.
    en: Dust them with the cinnamon, ladle on sauce until they are supple and cover with the meat and vegetables.
