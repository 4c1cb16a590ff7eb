title: {fr: Bouillie d’avoine, en: Oats with milk}
aliases: [oatmeal]
summary:
  fr: Flocons cuits à l’eau et blanchis au lait en boîte, l’autre bouillie des matins en ville.
  en: Oats cooked in water and whitened with tinned milk, the other porridge of city mornings.
type: breakfast
meals: [breakfast]
servings: 4
minutes: 12
frequency: everyday
occasions: [suhoor]
keeps: 1
goes_with: [ng-akara, ng-moi-moi]
art: {vessel: bowl, plating: pool, base: porridge cream}
ingredients:
  - 220 g oats
  - 1.1 l water
  - 170 ml evaporated_milk
  - 3 tbsp sugar
  - 1 pinch salt
steps:
  - fr: Jetez les flocons d’avoine et le sel dans l’eau frémissante.
    en: Tip the oats and salt into the simmering water.
  - fr: Laissez gonfler 6 min à feu doux en remuant ; la bouillie doit encore couler de la cuillère.
    en: Let them swell over low heat for 6 min, stirring; the porridge should still run off the spoon.
  - fr: Répartissez dans les bols, où chacun ajoute son sucre et son lait concentré non sucré.
    en: Share among bowls, where everyone adds their own sugar and evaporated milk.
