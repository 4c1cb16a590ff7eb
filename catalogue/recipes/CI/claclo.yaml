title: {fr: Claclo, en: Claclo}
aliases: [klaklo, kraklo]
summary:
  fr: Beignets sucrés-salés qui sauvent les plantains trop mûrs, à l’heure du goûter.
  en: Sweet and savoury fritters that rescue overripe plantains at teatime.
type: snack
servings: 4
minutes: 60
frequency: sometimes
keeps: 0
goes_with: [ci-puree-de-piment]
art: {vessel: leaf, plating: pile, toppings: [fritter brown]}
ingredients:
  - 3 ripe_plantain | à peau noire | black-skinned
  - 80 g rice_flour
  - 0.5 onion
  - 0.5 tsp dried_yeast
  - 0.5 tsp salt
  - 500 ml vegetable_oil for_frying
steps:
  - fr: Réduisez la chair des plantains en purée et râpez-y l’oignon.
    en: Mash the plantain flesh to a pulp and grate in the onion.
  - fr: "Ajoutez la farine de riz, la levure et le sel. Laissez reposer 30 min : la pâte doit tomber lourdement de la cuillère."
    en: "Add the rice flour, yeast and salt. Rest for 30 min: the batter should drop heavily from a spoon."
  - fr: "Faites frire de petites boules 5 min par fournée dans l’huile à 165 °C. Elles brunissent vite : baissez le feu plutôt que d’écourter la cuisson."
    en: "Fry small balls in the oil at 165 °C for 5 min per batch. They darken fast: lower the heat rather than cut the time."
  - fr: Égouttez et laissez tiédir pour que le cœur se raffermisse.
    en: Drain and cool slightly so that the centres set.
