title: {fr: Katlesi za samaki, en: Katlesi za samaki}
aliases: [katlesi, katles]
summary:
  fr: Croquettes de thon et de pomme de terre dans une dentelle d’œuf, servies à la rupture du jeûne du ramadan.
  en: Tuna and potato cutlets in a lacy egg coat, laid out at every Ramadan supper.
type: starter
servings: 6
minutes: 60
frequency: regional
occasions: [iftar]
keeps: 1
art: {vessel: enamel, plating: pile, toppings: [patty gold, lime]}
ingredients:
  - 600 g potato | pelées | peeled
  - 2 tin tinned_tuna
  - 2 clove garlic | pilé | crushed
  - 1 tsp cumin
  - 1 lime
  - 50 g breadcrumbs
  - 2 egg
  - 300 ml vegetable_oil for_frying
  - salt
steps:
  - fr: Réduisez en purée les pommes de terre bouillies 22 min et laissez-la tiédir.
    en: Boil the potatoes for 22 min, mash and leave to cool a little.
  - fr: Incorporez le thon bien pressé, l’ail, le cumin, le jus du citron vert et du sel. Modelez des ovales plats.
    en: Work in the well-squeezed tuna, garlic, cumin, lime juice and salt. Mould into flat ovals.
  - fr: Passez-les d’abord dans la chapelure, ensuite seulement dans les œufs battus.
    en: Coat them first in the breadcrumbs, and only then in the beaten eggs.
  - fr: "Posez-les dans l’huile chaude 2 min par face et par fournée : l’œuf mousse et dore."
    en: Lay them in the hot oil for 2 min a side per batch; the egg will froth and brown.
