title: {fr: Rouleaux au poisson, en: Fish rolls}
aliases: [Nigerian fish roll]
summary:
  fr: Pâte roulée autour d’un maquereau pimenté puis frite, vendue en vitrine à la sortie des écoles.
  en: Pastry rolled round peppery mackerel and fried, sold from glass cases at the school gate.
type: snack
servings: 6
minutes: 85
frequency: sometimes
keeps: 1
art: {vessel: basket, plating: pile, toppings: [roll gold]}
ingredients:
  - 350 g wheat_flour
  - 60 g margarine
  - 1 tsp baking_powder
  - 1 tbsp sugar
  - 150 ml water | pour la pâte | for the dough
  - 400 g mackerel | vidé | gutted
  - 1 onion | haché | chopped
  - 1 scotch_bonnet optional | haché | chopped
  - 700 ml vegetable_oil for_frying
  - 0.75 tsp salt
steps:
  - fr: Pétrissez brièvement la farine, la levure chimique, le sucre, la margarine, l’eau et du sel. Laissez détendre 20 min.
    en: Briefly knead the flour, baking powder, sugar, margarine, water and salt. Let it relax for 20 min.
  - fr: Pendant ce temps, pochez le maquereau 10 min, émiettez-le sans ses arêtes et faites-le revenir 4 min dans un peu d’huile avec l’oignon et le piment.
    en: Meanwhile, poach the mackerel for 10 min, flake it off the bones and fry for 4 min in a little oil with the onion and Scotch bonnet.
  - fr: Étalez la pâte finement en bandes larges comme la main. Roulez-y la farce et collez le bord à l’eau en pinçant les bouts.
    en: Roll the dough thinly into strips a hand wide. Roll up the filling in them and seal the edge with water, pinching the ends.
  - fr: Faites frire 8 min par fournée à 165 °C, pour que les tours intérieurs cuisent avant que l’extérieur ne brunisse. Égouttez bien.
    en: Fry at 165 °C for 8 min per batch, so the inner layers cook before the outside browns. Drain well.
