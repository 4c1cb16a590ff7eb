title: {fr: Sharba au poisson, en: Libyan fish soup}
aliases: [sharbat hoot, شربة حوت]
summary:
  fr: Soupe de poisson effeuillé au cumin et au citron, qui commence les repas sur le port de Tripoli.
  en: A soup of flaked fish with cumin and lemon that begins meals at Tripoli harbour.
type: soup
servings: 4
minutes: 55
frequency: sometimes
occasions: [iftar]
keeps: 2
freezes: true
art: {vessel: bowl, plating: pool, sauce: minced rust, toppings: [lime yellow], finish: herbs}
ingredients:
  - 600 g grouper | avec la tête | with the head
  - 70 g orzo
  - 1 onion | haché | chopped
  - 2 sprig celery
  - 4 clove garlic | écrasé | crushed
  - 2 tbsp tomato_paste
  - 2 tsp cumin
  - 0.5 tsp chilli_powder optional
  - 2 tbsp olive_oil
  - 1 lemon
  - 1.4 l water
  - salt
steps:
  - fr: Pochez le mérou 18 min dans l’eau avec le céleri. Filtrez le bouillon et effeuillez la chair en retirant toutes les arêtes.
    en: Poach the grouper in the water with the celery for 18 min. Strain the stock and flake the flesh, removing every bone.
  - fr: Faites fondre l’oignon 5 min dans l’huile, ajoutez concentré de tomate et piment, puis le bouillon et du sel.
    en: Soften the onion in the oil for 5 min, add the tomato purée and chilli powder, then the stock and salt.
  - fr: À l’ébullition, cuisez-y les langues d’oiseau 10 min.
    en: Once it boils, cook the orzo in it for 10 min.
  - fr: Remettez le poisson avec l’ail et le cumin pour 3 min et finissez au jus de citron.
    en: Return the fish with the garlic and cumin for 3 min and finish with the lemon juice.
