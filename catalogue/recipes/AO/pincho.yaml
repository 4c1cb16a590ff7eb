title: {fr: Pincho, en: Pincho}
aliases: [pinchos de porco]
summary:
  fr: Bouchées de porc grillées à l’ail et au vinaigre, vendues le soir sur les trottoirs de Luanda.
  en: Bites of pork grilled with garlic and vinegar, sold in the evening on Luanda’s pavements.
type: snack
servings: 6
minutes: 60
frequency: sometimes
keeps: 1
art: {vessel: enamel, plating: pile, toppings: [meat brown, onion, chilli]}
ingredients:
  - 750 g pork
  - 5 clove garlic
  - 2 bay_leaf
  - 4 tbsp vinegar
  - 1 onion
  - 2 bird_chilli optional
  - salt
steps:
  - fr: Coupez le porc en tranches et laissez-le 30 min avec l’ail pilé, le laurier, du sel et la moitié du vinaigre.
    en: Slice the pork and leave it for 30 min with the pounded garlic, bay leaves, salt and half the vinegar.
  - fr: Hachez l’oignon et les piments dans le reste du vinaigre.
    en: Chop the onion and chillies into the rest of the vinegar.
  - fr: Grillez la viande 16 min, jusqu’à ce qu’elle soit cuite à cœur et grillée sur les bords.
    en: Grill the meat for 16 min, until cooked through and charred at the edges.
  - fr: Détaillez-la en bouchées et arrosez-les de la sauce à l’oignon.
    en: Cut it into bites and douse with the onion relish.
