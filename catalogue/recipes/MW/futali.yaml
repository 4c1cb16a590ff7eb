title: {fr: Futali, en: Futali}
summary:
  fr: Patates douces enrobées d’une sauce d’arachide crue, mangées le matin ou à midi avec du thé.
  en: Sweet potatoes coated in a sauce of raw peanut flour, eaten in the morning or at noon with tea.
type: breakfast
meals: [breakfast, lunch]
servings: 4
minutes: 35
frequency: everyday
occasions: [iftar]
keeps: 2
art: {vessel: enamel, plating: pool, sauce: creamy beige, toppings: [cassava orange]}
ingredients:
  - 1.2 kg sweet_potato
  - 550 ml water
  - 100 g peanut_flour
  - salt
steps:
  - fr: Taillez les patates douces épluchées en gros cubes et faites-les bouillir 14 min dans l’eau salée.
    en: Cut the peeled sweet potatoes into big cubes and boil them in the salted water for 14 min.
  - fr: Délayez la poudre d’arachide avec une louche de cette eau et répandez-la sur les cubes.
    en: Mix the ground peanuts with a ladle of that water and pour it over the cubes.
  - fr: Cuisez 12 min à feu doux, en faisant sauter la marmite, jusqu’à ce que chaque morceau soit nappé.
    en: Cook over low heat for 12 min, tossing the pot, until every piece is coated.
