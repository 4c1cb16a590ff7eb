title: {fr: Jaffles au hachis, en: Mince jaffles}
summary:
  fr: Croques ronds scellés sur un hachis au chutney, des kermesses et des soupers devant le match.
  en: Round sealed toasties of chutney mince, for bazaars and suppers in front of the match.
type: main
meals: [breakfast, lunch, dinner]
servings: 4
minutes: 35
frequency: sometimes
keeps: 0
art: {vessel: enamel, plating: pile, toppings: [patty caramel, tomato]}
ingredients:
  - 8 slice sliced_bread
  - 320 g minced_beef
  - 1 onion
  - 1 tomato
  - 2 tbsp chutney
  - 1 tsp ground_coriander
  - 25 g butter
  - salt
steps:
  - fr: Faites brunir le bœuf haché et l’oignon 6 min à la poêle. Ajoutez la tomate râpée, le chutney, la coriandre et du sel et desséchez 6 min.
    en: Brown the minced beef and onion in a pan for 6 min. Add the grated tomato, chutney, coriander and salt and cook dry for 6 min.
  - fr: Étalez le beurre sur l’extérieur du pain de mie et montez des sandwichs bombés de hachis.
    en: Spread the butter on the outside of the bread and build sandwiches domed with mince.
  - fr: Serrez-les dans un fer à jaffle ou un appareil à croque et coupez ce qui dépasse.
    en: Clamp them in a jaffle iron or sandwich toaster and trim what sticks out.
  - fr: Chauffez 2 min par face sur la flamme, jusqu’à ce que les cercles soient bien marqués.
    en: Heat over the flame for 2 min a side, until the rings are well marked.
