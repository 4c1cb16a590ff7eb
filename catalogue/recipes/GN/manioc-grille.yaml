title: {fr: Manioc braisé aux arachides, en: Charred cassava with peanuts}
summary:
  fr: Manioc bouilli puis passé sur les braises, croqué avec des arachides au bord des routes.
  en: Cassava boiled and then charred over embers, munched with peanuts by the roadside.
type: snack
servings: 4
minutes: 45
frequency: sometimes
keeps: 0
art: {vessel: leaf, plating: pile, toppings: [cassava tan, peanut]}
ingredients:
  - 600 g cassava
  - 80 g roasted_peanuts
  - salt
steps:
  - fr: Pelez le manioc, fendez-le en bâtons et supprimez la fibre centrale.
    en: Peel the cassava, split it into batons and cut away the core.
  - fr: Cuisez-le 25 min à l’eau bouillante salée, sans couvercle, jusqu’à ce qu’il soit tendre, et égouttez.
    en: Cook it uncovered in boiling salted water for 25 min, until tender, and drain.
  - fr: Faites-le dorer 8 min sur le gril. Prenez quelques arachides avec chaque bouchée.
    en: Brown it on the grill for 8 min. Take a few peanuts with each bite.
