title: {fr: Pastels au poisson, en: Fish pastels}
aliases: [pastel]
summary:
  fr: Petits chaussons frits au poisson persillé, trempés dans une sauce tomate à chaque réception.
  en: Little fried turnovers of parsleyed fish, dipped in tomato sauce at every party.
type: starter
servings: 6
minutes: 95
frequency: sometimes
occasions: [iftar, ceremony]
keeps: 1
freezes: true
goes_with: [sn-bissap]
art: {vessel: enamel, plating: pile, sauce: onion red, toppings: [turnover gold]}
ingredients:
  - 300 g wheat_flour
  - 50 g butter | mou | soft
  - 1 egg
  - 80 ml water
  - 300 g white_fish_fillet
  - 3 onion | hachés | chopped
  - 3 clove garlic | haché | chopped
  - 0.5 bunch parsley | haché | chopped
  - 70 g tomato_paste
  - 0.5 tsp chilli_powder optional
  - 1 tbsp vinegar
  - 700 ml vegetable_oil for_frying
  - 0.75 tsp salt | pour la pâte | for the dough
  - 0.5 tsp salt | pour la farce | for the filling
  - 0.5 tsp salt | pour la sauce | for the sauce
steps:
  - fr: Pétrissez la farine, le beurre, l’œuf, l’eau et du sel en une pâte lisse. Laissez-la se détendre 30 min.
    en: Knead the flour, butter, egg, water and salt to a smooth dough. Let it rest for 30 min.
  - fr: Pendant ce temps, cuisez le poisson 10 min dans un peu d’huile avec un tiers des oignons, l’ail et le persil, en l’émiettant jusqu’à ce qu’il soit sec. Salez et laissez refroidir.
    en: Meanwhile, cook the fish in a little of the oil for 10 min with a third of the onions, the garlic and parsley, flaking it until dry. Season and cool.
  - fr: Mijotez les autres oignons 15 min avec un filet d’huile, le concentré de tomate, le piment, le vinaigre, du sel et un peu d’eau.
    en: Simmer the other onions for 15 min with a trickle of oil, the tomato purée, chilli, vinegar, salt and a little water.
  - fr: Abaissez finement la pâte, découpez des disques au verre, garnissez-les de poisson, pliez-les en demi-lunes et soudez les bords à la fourchette.
    en: Roll the dough thin, cut rounds with a glass, fill them with the fish, fold into half-moons and seal the edges with a fork.
  - fr: Faites frire dans l’huile à 175 °C, 4 min par fournée, jusqu’à ce que la pâte cloque et dore. Servez avec la sauce.
    en: Fry in the oil at 175 °C for 4 min per batch, until blistered and golden. Serve with the sauce.
