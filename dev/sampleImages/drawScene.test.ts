import {SKILLS} from '../seed/skills';
import {drawScene} from './drawScene';

describe('drawScene', () => {
  it('draws different consecutive pictures for every skill', () => {
    expect(SKILLS.filter(skill => drawScene(skill, 0) === drawScene(skill, 1))).toEqual([]);
  });
});
