title: {fr: Fufu de semoule, en: Semolina fufu}
summary:
  fr: Le fufu de semoule de blé, vite fait, des villes et de la diaspora.
  en: The quick wheat semolina fufu of the towns and of Congolese abroad.
type: side
servings: 4
minutes: 15
frequency: sometimes
keeps: 1
art: {vessel: clay, plating: beside, base: ball cream}
ingredients:
  - 340 g fine_semolina
  - 1 l water
steps:
  - fr: Faites frémir l’eau et versez-y la moitié de la semoule en filet, au fouet. Laissez gonfler 3 min.
    en: Bring the water to a simmer and trickle in half the semolina, whisking. Let it swell for 3 min.
  - fr: Prenez une spatule, ajoutez l’autre moitié et travaillez 6 min à feu doux, jusqu’à ce que la masse quitte la casserole. Partagez en boules.
    en: Change to a paddle, add the other half and work for 6 min on low, until the mass leaves the pan. Divide into balls.
