title: {fr: Galet mayok, en: Cassava galettes}
aliases: [galette de manioc seychelloise]
summary:
  fr: Galettes sèches de manioc râpé, beurrées et trempées dans le thé du matin.
  en: Dry cakes of grated cassava, buttered and dipped in the morning tea.
type: breakfast
meals: [breakfast]
servings: 4
minutes: 100
frequency: sometimes
keeps: 5
art: {vessel: basket, plating: pile, toppings: [round_pancake cream, butter]}
ingredients:
  - 750 g cassava
  - 1 tbsp sugar
  - 30 g butter
  - 2 pinch salt
steps:
  - fr: Pelez le manioc en ôtant aussi la sous-peau rose, retirez le cœur fibreux et râpez-le fin.
    en: Peel the cassava, taking off the pink underskin too, remove the fibrous core and grate it finely.
  - fr: Rincez la pulpe, tordez-la très fort dans un linge et jetez le jus. Émiettez-la avec le sucre et le sel.
    en: Rinse the pulp, wring it very hard in a cloth and discard the juice. Crumble it with the sugar and salt.
  - fr: Tassez-la en disques minces dans une poêle sèche et cuisez 10 min par face et par fournée à feu doux, jusqu’à ce qu’ils soient secs et cuits à cœur.
    en: Press into thin discs in a dry pan and cook over low heat for 10 min a side per batch, until dry and cooked through.
  - fr: Laissez-les encore 15 min au four préchauffé à 160 °C et tartinez-les de beurre.
    en: Give them a further 15 min in a preheated oven at 160 °C and spread with the butter.
