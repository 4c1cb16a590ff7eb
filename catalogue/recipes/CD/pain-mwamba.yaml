title: {fr: Pain au mwamba, en: Bread with mwamba}
summary:
  fr: Du pain tartiné de pâte d’arachide salée, le repas à petit prix qui fait tenir la journée à Kinshasa.
  en: Bread spread with salted peanut paste, the cheap meal that gets Kinshasa through the day.
type: breakfast
meals: [breakfast]
servings: 4
minutes: 5
frequency: everyday
keeps: 0
goes_with: [cd-tangawisi]
art: {vessel: board, plating: pile, toppings: [sandwich, peanut]}
ingredients:
  - 300 g baguette
  - 120 g peanut_paste
  - 2 tsp vegetable_oil
  - 1 pinch salt
steps:
  - fr: Travaillez la pâte d’arachide avec l’huile et le sel, jusqu’à ce qu’elle coule de la cuillère.
    en: Work the peanut paste with the oil and salt, until it runs off the spoon.
  - fr: Fendez des morceaux de baguette et enduisez-en largement l’intérieur.
    en: Slit pieces of baguette and coat the insides generously.
