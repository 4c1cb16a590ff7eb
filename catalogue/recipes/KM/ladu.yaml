title: {fr: Ladou, en: Comorian ladu}
aliases: [ladu]
summary:
  fr: Boules friables de riz grillé au poivre et à la cardamome, distribuées pendant les mariages.
  en: Crumbly balls of toasted rice with pepper and cardamom, handed out at weddings.
type: dessert
servings: 8
minutes: 45
frequency: sometimes
occasions: [ceremony, eid_fitr]
keeps: 7
art: {vessel: leaf, plating: pile, toppings: [fritter beige]}
ingredients:
  - 280 g rice_flour | un peu grossière | slightly coarse
  - 110 g ghee
  - 130 g icing_sugar
  - 1 tsp cardamom | moulue | ground
  - 0.5 tsp black_pepper
steps:
  - fr: Faites fondre le ghee et remuez-y la farine de riz 18 min à feu doux, jusqu’à ce qu’elle soit blonde et ne crisse plus sous la dent.
    en: Melt the ghee and stir the rice flour in it over low heat for 18 min, until golden and no longer gritty to bite.
  - fr: Laissez tiédir 10 min, puis ajoutez le sucre glace, la cardamome et le poivre.
    en: Cool for 10 min, then add the icing sugar, cardamom and pepper.
  - fr: Comprimez fortement de petites boules dans la paume, avec quelques gouttes d’eau si elles s’effondrent, et laissez-les durcir.
    en: Press small balls hard in your palm, with a few drops of water if they collapse, and leave them to harden.
