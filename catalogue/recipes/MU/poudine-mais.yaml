title: {fr: Poudine maïs, en: Poudine maïs}
aliases: [poudinn may]
summary:
  fr: Flan ferme de maïs roulé dans la noix de coco, vendu en parts pour le thé.
  en: A firm maize pudding coated in coconut, sold by the slice for tea.
type: snack
servings: 6
minutes: 85
frequency: sometimes
keeps: 3
art: {vessel: plate, plating: pool, base: cake yellow, toppings: [coconut, raisin]}
ingredients:
  - 180 g maize_grits | fine | fine
  - 500 ml milk
  - 400 ml water
  - 90 g brown_sugar
  - 40 g raisins
  - 1 tsp vanilla_extract
  - 4 tbsp desiccated_coconut
steps:
  - fr: Mélangez à froid la semoule de maïs, le lait, l’eau et le sucre roux, puis tournez 18 min à feu moyen, jusqu’à ce que le fond se découvre.
    en: Mix the maize grits, milk, water and brown sugar cold, then stir over medium heat for 18 min, until the base of the pan shows.
  - fr: Ajoutez les raisins secs et la vanille et versez dans un moule poudré de la moitié de la noix de coco.
    en: Add the raisins and vanilla and pour into a dish dusted with half the coconut.
  - fr: Couvrez du reste et laissez prendre 1 h avant de trancher.
    en: Cover with the rest and leave to set for 1 h before slicing.
