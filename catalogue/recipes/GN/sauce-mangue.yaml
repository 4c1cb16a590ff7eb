title: {fr: Sauce mangue, en: Savoury mango stew}
aliases: [mafé mango, ragoût de mangues]
summary:
  fr: Petites mangues entières cuites au poisson fumé et à l’huile rouge, un plat sucré-salé d’avril et de mai.
  en: Small whole mangoes cooked with smoked fish and red oil, a sweet and savoury dish for April and May.
type: main
meals: [lunch, dinner]
servings: 4
minutes: 55
frequency: sometimes
keeps: 2
starch: {side: gn-riz-etuve, dish: {fr: Sauce mangue, en: Savoury mango stew}, alternatives: [gn-fonio-nature]}
art: {vessel: clay, plating: beside, base: rice, sauce: smooth orange red, toppings: [fruit_cubes gold, smoked_fish, chilli]}
ingredients:
  - 1 kg mango | petites, à peine mûres | small, barely ripe
  - 200 g smoked_fish | sans arêtes | boned
  - 1 onion
  - 1 tbsp soumbala
  - 0.5 scotch_bonnet optional
  - 3 tbsp palm_oil
  - 360 g parboiled_rice for_starch
  - salt
steps:
  - fr: Pelez les mangues, incisez-les jusqu’au noyau et faites-les bouillir 15 min dans de l’eau à hauteur.
    en: Peel the mangoes, slash them to the stone and boil for 15 min in water just to cover.
  - fr: Pilez la moitié du poisson fumé avec l’oignon, le soumbala et le piment. Ajoutez cette pâte, le reste du poisson, l’huile de palme et du sel.
    en: Pound half the smoked fish with the onion, locust beans and Scotch bonnet. Add this paste, the rest of the fish, the palm oil and salt.
  - fr: Mijotez 25 min en remuant, jusqu’à ce que la pulpe fondue épaississe la sauce.
    en: Simmer for 25 min, stirring, until the melted pulp thickens the sauce.
  - fr: Pendant ce temps, cuisez le riz 22 min à couvert et à feu doux dans le double de son volume d’eau salée.
    en: Meanwhile, cook the rice, covered, on low heat for 22 min in double its volume of salted water.
    for_starch: true
  - fr: Servez les mangues avec leur noyau, que l’on suce.
    en: Serve the mangoes with their stones, to be sucked clean.
